import { type Browser, chromium } from '@playwright/test';
import type { IncomingMessage, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';
import { z } from 'zod';
import { findChromium } from '../../findChromium';
import { PDF_ENDPOINT_PATH } from '../protocol';

const pdfRequestSchema = z.object({
  html: z.string(),
  pageWidthMm: z.number().positive(),
  pageHeightMm: z.number().positive(),
});

let sharedBrowser: Promise<Browser> | undefined;

async function renderPdf(request: z.infer<typeof pdfRequestSchema>): Promise<Buffer> {
  // Vite handles the signals. Chromium exits with it, when its pipe closes.
  sharedBrowser ??= chromium.launch({
    executablePath: findChromium(),
    handleSIGINT: false,
    handleSIGTERM: false,
    handleSIGHUP: false,
  });
  const browser = await sharedBrowser;
  // Offline, because a phone must be able to print without a connection.
  const page = await browser.newPage({ offline: true, javaScriptEnabled: false });
  try {
    await page.setContent(request.html);
    return await page.pdf({
      width: `${request.pageWidthMm}mm`,
      height: `${request.pageHeightMm}mm`,
      preferCSSPageSize: true,
      printBackground: true,
    });
  } finally {
    await page.close();
  }
}

async function handlePdfRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
  // A page of another origin cannot send this content type without a CORS preflight.
  if (request.headers['content-type'] !== 'application/json') {
    response.writeHead(415).end('Content-Type must be application/json');
    return;
  }
  try {
    const pdf = await renderPdf(pdfRequestSchema.parse(await json(request)));
    response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
  } catch (error) {
    response.writeHead(500, { 'Content-Type': 'text/plain' }).end(String(error));
  }
}

function addPdfEndpoint(server: ViteDevServer | PreviewServer): void {
  server.middlewares.use(PDF_ENDPOINT_PATH, handlePdfRequest);
}

/** Renders HTML to PDF with Chromium, which a page cannot do by itself. */
export const pdfPlugin: Plugin = {
  name: 'classmark-pdf',
  configureServer: addPdfEndpoint,
  configurePreviewServer: addPdfEndpoint,
};

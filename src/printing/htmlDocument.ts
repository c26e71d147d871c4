import { lightTheme } from '../constants/theme';
import { escapeHtml } from './escapeHtml';
import type { PrintFonts } from './printFonts';

/** Margin boxes print the page number where the web view supports them, and are ignored elsewhere. */
export const PAGE_NUMBER_CSS = `
@page {
  @bottom-right {
    content: counter(page) " / " counter(pages);
    font: 500 8pt Inter, sans-serif;
    color: ${lightTheme.colors.textMuted};
  }
}`;

interface HtmlDocumentOptions {
  /** Plain text. */
  title: string;
  fonts: PrintFonts;
  page: { widthMm: number; heightMm: number; marginMm: number };
  css: string;
  /** Markup in which the caller has escaped all user text. */
  bodyHtml: string;
}

/**
 * Wraps `bodyHtml` in a printable document set in Inter, weights 500 to 800. The document can
 * neither run scripts nor load anything. Contextual alternates are off because Inter would
 * otherwise print `->` as an arrow and `3x4` with a multiplication sign.
 */
export function buildHtmlDocument({
  title,
  fonts,
  page,
  css,
  bodyHtml,
}: HtmlDocumentOptions): string {
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; font-src data:">
<title>${escapeHtml(title)}</title>
<style>
${fonts.fontFaceCss}
@page { size: ${page.widthMm}mm ${page.heightMm}mm; margin: ${page.marginMm}mm; }
* { box-sizing: border-box; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body { margin: 0; font-family: Inter, sans-serif; font-weight: 500; font-variant-ligatures: no-contextual; }
${css}
</style>
</head>
<body>${bodyHtml}</body>
</html>`;
}

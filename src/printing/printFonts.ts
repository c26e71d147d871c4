import { fonts } from '../constants/theme';
import type { FileStorage } from '../platform/FileStorage';

export const CSS_FONT_WEIGHTS = { medium: 500, semiBold: 600, bold: 700, extraBold: 800 } as const;

export interface PrintFonts {
  fontFaceCss: string;
}

/** Reads Inter for embedding, because the web view that renders a PDF cannot see app fonts. */
export async function loadPrintFonts(
  files: Pick<FileStorage, 'readFontAsBase64'>,
): Promise<PrintFonts> {
  const rules = await Promise.all(
    (['medium', 'semiBold', 'bold', 'extraBold'] as const).map(async weight => {
      const base64 = await files.readFontAsBase64(fonts[weight]);
      return `@font-face { font-family: Inter; font-weight: ${CSS_FONT_WEIGHTS[weight]}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
    }),
  );
  return { fontFaceCss: rules.join('\n') };
}

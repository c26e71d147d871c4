import type { PaperSize } from '../constants/labelSheets';
import { PAPER_SIZES } from '../constants/labelSheets';
import { inks } from '../domain/labels/shapes';
import { BASELINE_EM } from '../domain/labels/textStack';
import type { CodeElement, LabelElement, RectElement, TextElement } from '../domain/labels/types';
import { buildCodePath } from './codePaths';
import { escapeHtml } from './escapeHtml';
import { buildHtmlDocument } from './htmlDocument';
import type { PrintFonts } from './printFonts';
import { CSS_FONT_WEIGHTS } from './printFonts';

/** Text is set at this size and scaled down, so a web view's minimum font size never applies. */
const NOMINAL_FONT_SIZE = 100;
/** Paper sizes are rounded to whole points, so a full-height page could spill onto a blank one. */
const PAGE_HEIGHT_ALLOWANCE_MM = 1;

const TEXT_ANCHORS = {
  left: { name: 'start', widthShare: 0 },
  center: { name: 'middle', widthShare: 0.5 },
} as const;

export function formatNumber(value: number): number {
  return Math.round(value * 100_000) / 100_000;
}

function buildRect({ box, radius, fill, stroke }: RectElement): string {
  const strokeAttributes = stroke
    ? ` stroke="${stroke.color}" stroke-width="${formatNumber(stroke.width)}"`
    : '';
  return `<rect x="${formatNumber(box.x)}" y="${formatNumber(box.y)}" width="${formatNumber(box.width)}" height="${formatNumber(box.height)}" rx="${formatNumber(radius)}" fill="${fill}"${strokeAttributes}/>`;
}

function buildText({ text, box, fontSize, weight, color, align }: TextElement): string {
  const anchor = TEXT_ANCHORS[align];
  const x = formatNumber(box.x + box.width * anchor.widthShare);
  const y = formatNumber(box.y + fontSize * BASELINE_EM);
  const scale = formatNumber(fontSize / NOMINAL_FONT_SIZE);
  return `<text transform="translate(${x} ${y}) scale(${scale})" text-anchor="${anchor.name}" font-weight="${CSS_FONT_WEIGHTS[weight]}" fill="${color}">${escapeHtml(text)}</text>`;
}

function buildCode(code: CodeElement): string {
  const { box, moduleCount, symbology } = code;
  const scaleX = formatNumber(box.width / moduleCount);
  const scaleY = symbology === 'qr' ? scaleX : formatNumber(box.height);
  return `<path transform="translate(${formatNumber(box.x)} ${formatNumber(box.y)}) scale(${scaleX} ${scaleY})" fill="${inks.code}" d="${buildCodePath(code)}"/>`;
}

function buildElement(element: LabelElement): string {
  switch (element.type) {
    case 'rect':
      return buildRect(element);
    case 'polygon': {
      const points = element.points.map(({ x, y }) => `${formatNumber(x)},${formatNumber(y)}`);
      return `<polygon points="${points.join(' ')}" fill="${element.fill}"/>`;
    }
    case 'text':
      return buildText(element);
    case 'code':
      return buildCode(element);
  }
}

export function buildSvgElements(elements: LabelElement[]): string {
  return elements.map(buildElement).join('');
}

interface SvgDocumentOptions {
  title: string;
  fonts: PrintFonts;
  paperSize: PaperSize;
  /** The SVG content of each page, in millimetres from the paper's top left corner. */
  pages: string[];
}

/** Each page is exactly as wide as the paper, because WebKit scales content to that width. */
export function buildSvgDocument({ title, fonts, paperSize, pages }: SvgDocumentOptions): string {
  const { widthMm, heightMm } = PAPER_SIZES[paperSize];
  const contentHeightMm = heightMm - PAGE_HEIGHT_ALLOWANCE_MM;
  const css = `
.page { width: ${widthMm}mm; height: ${contentHeightMm}mm; overflow: hidden; page-break-inside: avoid; }
.page + .page { page-break-before: always; }
svg { display: block; width: ${widthMm}mm; height: ${contentHeightMm}mm; }
text { font-size: ${NOMINAL_FONT_SIZE}px; text-rendering: geometricPrecision; }`;
  const bodyHtml = pages
    .map(
      page =>
        `<div class="page"><svg viewBox="0 0 ${widthMm} ${contentHeightMm}" preserveAspectRatio="none">${page}</svg></div>`,
    )
    .join('');
  return buildHtmlDocument({
    title,
    fonts,
    page: { widthMm, heightMm, marginMm: 0 },
    css,
    bodyHtml,
  });
}

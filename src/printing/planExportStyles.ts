import { lightTheme } from '../constants/theme';
import { PAGE_NUMBER_CSS } from './htmlDocument';

const { colors } = lightTheme;

export const PLAN_EXPORT_CSS = `
${PAGE_NUMBER_CSS}
body { color: ${colors.text}; font-size: 9.5pt; line-height: 1.45; overflow-wrap: anywhere; }
h1, h2, h3, h4, h5, p, ul, ol { margin: 0; }
p, li { orphans: 3; widows: 3; }
.muted { color: ${colors.textMuted}; font-weight: 500; }
.unbroken { page-break-inside: avoid; }

.cover { padding-bottom: 2mm; }
.school { color: ${colors.primary}; font-size: 10pt; font-weight: 700; }
h1 { font-size: 24pt; font-weight: 800; letter-spacing: -0.02em; line-height: 1.25; }
.period { font-size: 11pt; }

h2 {
  display: flex; justify-content: space-between; align-items: baseline; gap: 4mm;
  margin-top: 6mm; padding: 2mm 3.5mm; border-radius: 2mm;
  background: var(--tint); color: var(--ink); font-size: 14pt; font-weight: 800;
  page-break-after: avoid;
}
h2 span + span { flex: none; font-size: 9pt; font-weight: 600; }
.class-name { margin-top: 3.5mm; color: var(--ink); font-size: 11.5pt; font-weight: 800; page-break-after: avoid; }

.plan { margin-top: 2.5mm; padding: 2.5mm 0 1.5mm; border-top: 0.25mm solid ${colors.border}; }
.plan > header { page-break-inside: avoid; page-break-after: avoid; }
.row { display: table; table-layout: fixed; width: 100%; }
.row > * { display: table-cell; vertical-align: baseline; }
.row + .row { margin-top: 1.8mm; }
.label { width: 27mm; color: ${colors.textMuted}; font-size: 8.5pt; font-weight: 600; }
header .label { color: var(--ink); font-size: 9.5pt; font-weight: 700; }
h4 { font-size: 11.5pt; font-weight: 700; }
header .muted { font-size: 8.5pt; }

.rich-text h3 { font-size: 1em; font-weight: 700; page-break-after: avoid; }
.rich-text > * + * { margin-top: 1.2mm; }
.rich-text > h3 + * { margin-top: 0; }
.rich-text strong { font-weight: 700; }
.rich-text ul, .rich-text ol { padding-inline-start: 5mm; }
.rich-text p, .rich-text h3 { unicode-bidi: plaintext; }`;

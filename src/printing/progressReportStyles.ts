import { lightTheme } from '../constants/theme';
import { PAGE_NUMBER_CSS } from './htmlDocument';

const { colors } = lightTheme;

export const PROGRESS_REPORT_CSS = `
${PAGE_NUMBER_CSS}
body { padding: 0 0.5mm; color: ${colors.text}; font-size: 9.5pt; line-height: 1.35; }
h1, h2, p { margin: 0; }
h1 { font-size: 24pt; font-weight: 800; letter-spacing: -0.02em; }
h2, b { font-weight: 700; }
h2 { font-size: 11.5pt; }
small { color: ${colors.textMuted}; font-size: 8.5pt; font-weight: 500; }
header b { color: ${colors.primary}; font-size: 10pt; }
header p, bdi { overflow-wrap: anywhere; }
section, table, footer { margin-top: 6mm; }
section, tr, footer { page-break-inside: avoid; }
.heading { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 1.5mm; border-bottom: 0.25mm solid ${colors.border}; }

.tiles { display: flex; gap: 4mm; }
.tiles > div { flex: 1; display: flex; align-items: center; gap: 4mm; padding: 3.5mm 4mm; border: 0.25mm solid ${colors.border}; border-radius: 3mm; }
.figure { font-size: 16pt; font-weight: 800; }
.ring { flex: none; width: 22mm; height: 22mm; fill: none; stroke-width: 12; }
.ring text { fill: ${colors.text}; font-size: 23px; font-weight: 800; text-anchor: middle; }

.weeks { display: flex; align-items: flex-end; margin-top: 2.5mm; font-size: 8pt; text-align: center; white-space: nowrap; }
.weeks > div { flex: 1; }
.weeks small { font-size: 7.5pt; }
.column { width: 62%; max-width: 18mm; min-height: 0.4mm; margin: 0.8mm auto; border-radius: 1.2mm 1.2mm 0 0; background: ${colors.primary}; }

table { width: 100%; border-collapse: collapse; table-layout: fixed; }
th { padding: 0 0 1.5mm; text-align: start; }
td { padding: 0.8mm 0; }
thead { page-break-after: avoid; }
.name { padding-inline-end: 3mm; font-weight: 600; }
.number { text-align: end; }
.track, .track div { height: 2.4mm; border-radius: 1.2mm; background: ${colors.primaryTint}; }`;

export type PaperSize = 'Letter' | 'A4';

export const PAPER_SIZES = {
  Letter: { name: 'US Letter', widthMm: 215.9, heightMm: 279.4 },
  A4: { name: 'A4', widthMm: 210, heightMm: 297 },
} as const;

export interface LabelSheet {
  id: string;
  name: string;
  paperSize: PaperSize;
  labelWidthMm: number;
  labelHeightMm: number;
  columnCount: number;
  rowCount: number;
  marginLeftMm: number;
  marginTopMm: number;
  /** Distance between the left edges of two adjacent labels. */
  pitchXMm: number;
  /** Distance between the top edges of two adjacent labels. */
  pitchYMm: number;
  /** True for plain paper, which the user cuts by hand. */
  hasCutLines: boolean;
}

// Sources: the LibreOffice 7.4 label database (5160 and every A4 sheet) and the gLabels template
// database (the other Letter sheets).
const SHEET_ROWS = [
  // id, paper, label width, label height, columns, rows, left, top, pitch x, pitch y
  ['5160', 'Letter', 66.68, 25.4, 3, 10, 4.78, 12.7, 69.85, 25.4],
  ['5161', 'Letter', 101.6, 25.4, 2, 10, 3.969, 12.7, 106.362, 25.4],
  ['5163', 'Letter', 101.6, 50.8, 2, 5, 4.127, 12.7, 106.362, 50.8],
  ['5164', 'Letter', 101.6, 84.667, 2, 3, 3.969, 12.7, 106.362, 84.667],
  ['5167', 'Letter', 44.45, 12.7, 4, 20, 7.144, 12.7, 52.387, 12.7],
  ['5366', 'Letter', 87.312, 16.933, 2, 15, 13.494, 12.7, 101.6, 16.933],
  ['5395', 'Letter', 85.725, 59.267, 2, 4, 17.462, 14.817, 95.25, 63.5],
  ['L7160', 'A4', 63.5, 38.1, 3, 7, 7.2, 15.15, 66.04, 38.1],
  ['L7159', 'A4', 64.0, 33.86, 3, 8, 6.46, 13.06, 66.54, 33.86],
  ['L7163', 'A4', 99.06, 38.1, 2, 7, 4.67, 15.15, 101.6, 38.1],
  ['L7165', 'A4', 99.06, 67.73, 2, 4, 4.67, 13.04, 101.6, 67.73],
  ['L7166', 'A4', 99.06, 93.13, 2, 3, 4.67, 8.81, 101.6, 93.13],
  ['L7651', 'A4', 38.1, 21.17, 5, 13, 4.67, 10.9, 40.64, 21.17],
] as const;

export type LabelSheetId = (typeof SHEET_ROWS)[number][0];

export const LABEL_SHEETS: readonly LabelSheet[] = SHEET_ROWS.map(
  ([
    id,
    paperSize,
    labelWidthMm,
    labelHeightMm,
    columnCount,
    rowCount,
    marginLeftMm,
    marginTopMm,
    pitchXMm,
    pitchYMm,
  ]) => ({
    id,
    name: `Avery ${id}`,
    paperSize,
    labelWidthMm,
    labelHeightMm,
    columnCount,
    rowCount,
    marginLeftMm,
    marginTopMm,
    pitchXMm,
    pitchYMm,
    hasCutLines: false,
  }),
);

import { sortBy, uniqBy } from 'lodash';
import { LABEL_SHEETS, type LabelSheet } from '../../constants/labelSheets';
import { layoutLabel, type LabelProblem } from './layoutLabel';
import { getLabelSize } from './sheets';
import type { Label } from './types';

/** Line breaks replace spaces, and the layout adds direction marks. */
const INVISIBLE_PATTERN = /[\s\p{Cc}\p{Cf}]/gu;

/** `nameDoesNotFit`: the label prints, but with the student's name truncated or omitted. */
type FitProblemType = LabelProblem | 'nameDoesNotFit';

export interface FitProblem {
  type: FitProblemType;
  /** The name on the first affected label. */
  studentName: string | null;
  /** True if the affected labels fit with a QR code in place of their barcode. */
  canUseQrCode: boolean;
  /** The smallest label of the same paper size that the affected labels fit. */
  fittingSheet: LabelSheet | undefined;
}

function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_PATTERN, '');
}

export function findProblemType(
  { template, content }: Label,
  sheet: LabelSheet,
): FitProblemType | null {
  const { elements, problem } = layoutLabel(template, content, getLabelSize(sheet));
  if (problem) {
    return problem;
  }
  const printedText = elements.map(element => (element.type === 'text' ? element.text : ''));
  const isNamePrinted = removeInvisibleCharacters(printedText.join('')).includes(
    removeInvisibleCharacters(content.studentName ?? ''),
  );
  return isNamePrinted ? null : 'nameDoesNotFit';
}

/** Labels with equal keys fit alike, because a title never takes space from a name or a code. */
function getFitKey({
  template,
  content: { code, studentName, className, schoolName },
}: Label): string {
  const codeKey = code && [code.symbology, code.payload.length];
  return JSON.stringify([template.id, codeKey, studentName, className, schoolName]);
}

function replaceCodeWithQr({ template, content }: Label): Label {
  const code = content.code && { ...content.code, symbology: 'qr' as const };
  return { template, content: { ...content, code } };
}

function fitsSheet(labels: readonly Label[], sheet: LabelSheet): boolean {
  return labels.every(label => findProblemType(label, sheet) === null);
}

/** Returns the most severe problem of `labels` on `sheet` with its remedies, or null. */
export function findFitProblem(labels: readonly Label[], sheet: LabelSheet): FitProblem | null {
  const failures = uniqBy(labels, getFitKey).flatMap(label => {
    const type = findProblemType(label, sheet);
    return type ? [{ label, type }] : [];
  });
  const failure = failures.find(({ type }) => type !== 'nameDoesNotFit') ?? failures[0];
  if (!failure) {
    return null;
  }
  const affectedLabels = failures
    .filter(({ type }) => type === failure.type)
    .map(({ label }) => label);
  const { sheetIds } = failure.label.template;
  const candidateSheets = sortBy(
    LABEL_SHEETS.filter(({ paperSize }) => paperSize === sheet.paperSize),
    ({ id }) => !sheetIds.some(sheetId => sheetId === id),
    ({ labelWidthMm, labelHeightMm }) => labelWidthMm * labelHeightMm,
  );
  return {
    type: failure.type,
    studentName: failure.label.content.studentName,
    canUseQrCode: fitsSheet(affectedLabels.map(replaceCodeWithQr), sheet),
    fittingSheet: candidateSheets.find(candidate => fitsSheet(affectedLabels, candidate)),
  };
}

export function isPrintBlocked(problem: FitProblem | null): boolean {
  return problem !== null && problem.type !== 'nameDoesNotFit';
}

export function describeFitProblem({ type, studentName }: FitProblem, sheet: LabelSheet): string {
  switch (type) {
    case 'labelTooSmall':
      return `${sheet.name} labels are too small for this template.`;
    case 'codeDoesNotFit':
      return `This code would be too small to scan on ${sheet.name}.`;
    case 'nameDoesNotFit':
      return `The name “${studentName}” won't print in full on ${sheet.name}.`;
  }
}

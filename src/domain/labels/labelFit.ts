import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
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
  /** True if a QR code in place of the barcode solves the problem. */
  canUseQrCode: boolean;
  /** The smallest label of the same paper size that solves it, preferring the template's own. */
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

function isBlocking(type: FitProblemType | null): boolean {
  return type !== null && type !== 'nameDoesNotFit';
}

/** Returns the most severe problem of `labels` on `sheet` with its remedies, or null. */
export function findFitProblem(labels: readonly Label[], sheet: LabelSheet): FitProblem | null {
  const failures = uniqBy(labels, getFitKey).flatMap(label => {
    const type = findProblemType(label, sheet);
    return type ? [{ label, type }] : [];
  });
  const failure = failures.find(({ type }) => isBlocking(type)) ?? failures[0];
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
  // A remedy for a blocked print may still truncate a name, which is then reported in turn.
  const isSolvedBy = (newLabels: readonly Label[], newSheet: LabelSheet): boolean =>
    newLabels
      .map(label => findProblemType(label, newSheet))
      .every(type => type !== failure.type && !isBlocking(type));
  return {
    type: failure.type,
    studentName: failure.label.content.studentName,
    canUseQrCode: isSolvedBy(affectedLabels.map(replaceCodeWithQr), sheet),
    fittingSheet: candidateSheets.find(candidate => isSolvedBy(affectedLabels, candidate)),
  };
}

export function isPrintBlocked(problem: FitProblem | null): boolean {
  return isBlocking(problem?.type ?? null);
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

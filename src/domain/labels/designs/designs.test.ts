import { buildLabel, CODES, LONG_NAME, LONG_TITLE } from '../../../../test/labelBuilders';
import { LABEL_SHEETS } from '../../../constants/labelSheets';
import { TAG_TEMPLATES } from '../../../constants/tagTemplates';
import { getCodeMetrics } from '../codeMetrics';
import type { Box } from '../geometry';
import { createBox, getInkBox, insetBox } from '../geometry';
import { findProblemType } from '../labelFit';
import { layoutLabel } from '../layoutLabel';
import { measureTextEm } from '../measureText';
import { getLabelSize, getTemplateSize, listSheets } from '../sheets';
import type { CodeElement, LabelElement } from '../types';

const TOLERANCE_MM = 0.001;
const FIELD_VARIANTS = [
  {},
  { studentName: null, className: null },
  { studentName: LONG_NAME, targetLabel: LONG_TITLE, className: LONG_NAME, schoolName: LONG_TITLE },
  { studentName: 'ليلى حسن', targetLabel: '王小明'.repeat(30) },
];

function getBounds(element: LabelElement): Box {
  if (element.type !== 'polygon') {
    return insetBox(element.box, element.type === 'rect' ? -(element.stroke?.width ?? 0) / 2 : 0);
  }
  const [xs, ys] = [element.points.map(({ x }) => x), element.points.map(({ y }) => y)];
  const [x, y] = [Math.min(...xs), Math.min(...ys)];
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}

function containsBox(outer: Box, box: Box): boolean {
  const inner = insetBox(box, TOLERANCE_MM);
  return (
    inner.x >= outer.x &&
    inner.y >= outer.y &&
    inner.x + inner.width <= outer.x + outer.width &&
    inner.y + inner.height <= outer.y + outer.height
  );
}

function overlapsBox(first: Box, box: Box): boolean {
  const second = insetBox(box, TOLERANCE_MM);
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function getQuietBox(code: CodeElement): Box {
  const { quietZoneLeft, quietZoneRight } = getCodeMetrics(code);
  const moduleMm = code.box.width / code.moduleCount;
  const box = insetBox(
    code.box,
    -quietZoneLeft * moduleMm,
    code.symbology === 'qr' ? -quietZoneLeft * moduleMm : 0,
  );
  return { ...box, width: box.width - (quietZoneLeft - quietZoneRight) * moduleMm };
}

function hasInkIn(area: Box, element: LabelElement): boolean {
  if (element.type === 'rect' && element.stroke) {
    return (
      !containsBox(insetBox(element.box, element.stroke.width / 2), area) &&
      overlapsBox(area, element.box)
    );
  }
  return element.type !== 'code' && overlapsBox(area, getBounds(element));
}

describe.each(TAG_TEMPLATES)('$name', template => {
  // Every size that the layout accepts, including sheets that the template does not name.
  const sizes = [getTemplateSize(template), ...LABEL_SHEETS.map(getLabelSize)];
  const layouts = sizes.flatMap(size =>
    FIELD_VARIANTS.flatMap(fields =>
      [null, ...Object.values(CODES)].map(code => {
        const { content } = buildLabel(template.id, { ...fields, code });
        return { size, elements: layoutLabel(template, content, size).elements ?? [] };
      }),
    ),
  );
  const allElements = layouts.flatMap(({ elements }) => elements);

  it('fits every code on each of its sheets that is at least 42 mm wide', () => {
    const problems = listSheets([template])
      .filter(sheet => sheet.labelWidthMm >= 42)
      .flatMap(sheet =>
        Object.values(CODES).map(
          code =>
            layoutLabel(template, buildLabel(template.id, { code }).content, getLabelSize(sheet))
              .problem,
        ),
      );

    expect(problems.filter(Boolean)).toEqual([]);
  });

  it('prints the student name on each of its sheets, with every code that fits', () => {
    const casesWithoutName = listSheets([template]).flatMap(sheet =>
      [null, ...Object.values(CODES)]
        .filter(
          code => findProblemType(buildLabel(template.id, { code }), sheet) === 'nameDoesNotFit',
        )
        .map(code => ({ sheetId: sheet.id, code })),
    );

    expect(casesWithoutName).toEqual([]);
  });

  it('keeps ink 1.5 mm inside the label', () => {
    const outside = layouts.flatMap(({ size, elements }) =>
      elements.filter(element => !containsBox(getInkBox(size), getBounds(element))),
    );

    expect(outside).toEqual([]);
  });

  it('keeps every line of text within its box', () => {
    const overflowing = allElements
      .filter(element => element.type === 'text')
      .filter(
        ({ text, fontSize, box }) => measureTextEm(text) * fontSize > box.width + TOLERANCE_MM,
      );

    expect(overflowing).toEqual([]);
  });

  it('draws no module below the minimum of its symbology', () => {
    const undersized = allElements
      .filter(element => element.type === 'code')
      .filter(code => code.box.width / code.moduleCount < getCodeMetrics(code).minModuleMm - 1e-9);

    expect(undersized).toEqual([]);
  });

  it('keeps each quiet zone on the label and free of ink', () => {
    const obstructed = layouts.flatMap(({ size, elements }) =>
      elements
        .filter(element => element.type === 'code')
        .map(getQuietBox)
        .filter(
          area =>
            !containsBox(createBox(size), area) ||
            elements.some(element => hasInkIn(area, element)),
        )
        .map(area => ({ size, area })),
    );

    expect(obstructed).toEqual([]);
  });
});

import { PAPER_SIZES, type PaperSize } from '../constants/labelSheets';
import { getTint, lightTheme } from '../constants/theme';
import { type DateRange, formatCalendarDate } from '../domain/calendar';
import { groupPlansForExport, type SubjectGroup } from '../domain/plans/planExport';
import { PLAN_STATE_LABELS, type PlanView, SECTION_LABELS } from '../domain/plans/planView';
import { normalizeRichText, sanitizeRichText } from '../domain/plans/richText';
import { formatCount, joinDetails } from '../domain/text';
import type { Book } from '../types/records';
import { escapeHtml } from './escapeHtml';
import { buildHtmlDocument } from './htmlDocument';
import { PLAN_EXPORT_CSS } from './planExportStyles';
import type { PrintFonts } from './printFonts';

const PAGE_MARGIN_MM = 16;
const CHARACTERS_PER_LINE = 90;
/** About half a page. Moving a longer plan to the next page would leave too large a gap. */
const MAX_UNBROKEN_LINE_COUNT = 26;

export interface PlanExport {
  schoolName: string;
  range: DateRange;
  /** In teaching order. */
  views: readonly PlanView[];
  findBook(bookId: string): Pick<Book, 'title' | 'author'> | undefined;
  paperSize: PaperSize;
  fonts: PrintFonts;
}

interface PlanContext extends Pick<PlanExport, 'findBook'> {
  hasSeveralOwners: boolean;
}

function formatPeriod({ start, end }: DateRange): string {
  const endText = formatCalendarDate(end, 'd MMMM yyyy');
  const startPattern = start.slice(0, 4) === end.slice(0, 4) ? 'd MMMM' : 'd MMMM yyyy';
  return start === end ? endText : `${formatCalendarDate(start, startPattern)} to ${endText}`;
}

function buildSection(label: string, html: string): string {
  const content = normalizeRichText(sanitizeRichText(html));
  return (
    content &&
    `<div class="row"><h5 class="label">${label}</h5><div class="rich-text">${content}</div></div>`
  );
}

function buildMaterialsHtml(bookIds: readonly string[], { findBook }: PlanContext): string {
  return bookIds
    .flatMap(bookId => findBook(bookId) ?? [])
    .map(({ title, author }) => `<p>${escapeHtml(author ? `${title}, by ${author}` : title)}</p>`)
    .join('');
}

function estimateLineCount(html: string): number {
  return html
    .split(/<\/(?:p|h3)>|<br>/)
    .reduce((count, line) => count + Math.ceil(line.length / CHARACTERS_PER_LINE), 0);
}

/** `headingsHtml` shares the plan's block, because WebKit ignores `page-break-after: avoid`. */
function buildPlan(view: PlanView, headingsHtml: string, context: PlanContext): string {
  const { plan } = view;
  const details = joinDetails([
    view.subjectName,
    view.className,
    view.startTime,
    `${plan.durationMin} min`,
    context.hasSeveralOwners && view.ownerName,
    PLAN_STATE_LABELS[plan.state],
    plan.aiGenerated && 'Drafted with AI',
  ]);
  const materials = buildMaterialsHtml(plan.bookIds, context);
  const lineCount = estimateLineCount(
    plan.objectives + materials + plan.activities + plan.assessment,
  );
  return `<div class="${lineCount <= MAX_UNBROKEN_LINE_COUNT ? 'unbroken' : ''}">${headingsHtml}
<article class="plan">
<header class="row">
<p class="label">${formatCalendarDate(plan.date, 'EEE d MMM')}</p>
<div><h4 dir="auto">${escapeHtml(plan.title)}</h4><p class="muted">${escapeHtml(details)}</p></div>
</header>
${buildSection(SECTION_LABELS.objectives, plan.objectives)}
${buildSection('Materials', materials)}
${buildSection(SECTION_LABELS.activities, plan.activities)}
${buildSection(SECTION_LABELS.assessment, plan.assessment)}
</article></div>`;
}

function buildSubject(group: SubjectGroup, context: PlanContext): string {
  const { background, text } = getTint(lightTheme, group.subjectColor);
  const subjectHeading = `<h2><span>${escapeHtml(group.subjectName)}</span><span>${formatCount(group.planCount, 'plan')}</span></h2>`;
  const plans = group.classGroups.flatMap(({ className, views }, classIndex) => {
    const classHeading = `<h3 class="class-name">${escapeHtml(className)}</h3>`;
    const headings = (classIndex === 0 ? subjectHeading : '') + classHeading;
    return views.map((view, index) => buildPlan(view, index === 0 ? headings : '', context));
  });
  return `<section style="--tint: ${background}; --ink: ${text}">${plans.join('')}</section>`;
}

export function buildPlanExportHtml(planExport: PlanExport): string {
  const { schoolName, range, views, findBook, paperSize, fonts } = planExport;
  const hasSeveralOwners = new Set(views.map(({ plan }) => plan.ownerId)).size > 1;
  const summary = joinDetails([
    formatPeriod(range),
    !hasSeveralOwners && views[0]?.ownerName,
    formatCount(views.length, 'plan'),
  ]);
  const subjects = groupPlansForExport(views).map(group =>
    buildSubject(group, { findBook, hasSeveralOwners }),
  );
  return buildHtmlDocument({
    title: `Lesson plans, ${formatPeriod(range)}`,
    fonts,
    page: { ...PAPER_SIZES[paperSize], marginMm: PAGE_MARGIN_MM },
    css: PLAN_EXPORT_CSS,
    bodyHtml: `<header class="cover">
<p class="school">${escapeHtml(schoolName)}</p>
<h1>Lesson plans</h1>
<p class="period muted">${escapeHtml(summary)}</p>
</header>${subjects.join('')}`,
  });
}

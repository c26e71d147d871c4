import chunk from 'lodash/chunk';
import { lightTheme } from '../constants/theme';
import {
  buildProgressCharts,
  buildRings,
  buildSubjectChart,
  describeScope,
  describeUsageAge,
  formatPercent,
  formatTotal,
  PLAN_ACTIVITIES,
  WEEKLY_CHART_TITLES,
  type Analytics,
  type BarChart,
  type BarRow,
  type Ring,
} from '../domain/analytics/charts';
import {
  getScaleMaximum,
  type UsageFigures,
  type WeekCount,
  type WeeklySeries,
} from '../domain/analytics/usageFigures';
import { formatCalendarDate, type CalendarDate } from '../domain/calendar';
import { formatNumber } from '../domain/text';
import { escapeHtml } from './escapeHtml';
import { buildHtmlDocument } from './htmlDocument';
import type { PrintFonts } from './printFonts';
import { PROGRESS_REPORT_CSS } from './progressReportStyles';

const PAGE_MARGIN_MM = 16;
const MAX_COLUMN_HEIGHT_MM = 18;
/** A longer range continues on further lines, so that every week keeps its count and date. */
const MAX_WEEKS_PER_LINE = 14;

interface ProgressReport {
  analytics: Analytics;
  schoolName: string;
  authorName: string;
  date: CalendarDate;
  paper: { widthMm: number; heightMm: number };
  fonts: PrintFonts;
}

function buildHeading(title: string, summary: string): string {
  return `<div class="heading"><h2>${title}</h2><small>${summary}</small></div>`;
}

function buildRing({ title, ratio, detail, accent }: Ring): string {
  const circle = '<circle cx="50" cy="50" r="44"';
  const arc = ratio
    ? `${circle} stroke="${accent}" stroke-linecap="round" pathLength="1" stroke-dasharray="${ratio} 1" transform="rotate(-90 50 50)"/>`
    : '';
  return `<div><svg class="ring" viewBox="0 0 100 100">
${circle} stroke="${lightTheme.colors.primaryTint}"/>${arc}
<text x="50" y="58">${formatPercent(ratio)}</text></svg>
<div><h2>${title}</h2><small>${detail}</small></div></div>`;
}

function buildWeeklyChart(title: string, { weeks, totalCount }: WeeklySeries): string {
  const maximum = getScaleMaximum(weeks);
  const lineLength = Math.ceil(weeks.length / Math.ceil(weeks.length / MAX_WEEKS_PER_LINE));
  const buildColumn = ({ weekStart, count }: WeekCount): string =>
    `<div><b>${formatNumber(count)}</b>
<div class="column" style="height: ${(count / maximum) * MAX_COLUMN_HEIGHT_MM}mm"></div>
<small>${formatCalendarDate(weekStart, 'd MMM')}</small></div>`;
  const lines = chunk(weeks, lineLength).map(line => {
    const width = `${(line.length / lineLength) * 100}%`;
    return `<div class="weeks" style="width: ${width}">${line.map(buildColumn).join('')}</div>`;
  });
  return `<section>${buildHeading(title, formatTotal(totalCount))}${lines.join('')}</section>`;
}

function buildUsageSections(usage: UsageFigures | null): string {
  if (!usage) {
    return '<section>Scans and tags printed are left out, because they had not been loaded on this device.</section>';
  }
  const tiles = PLAN_ACTIVITIES.map(
    ({ type, label }) =>
      `<div><span class="figure">${formatNumber(usage.series[type].totalCount)}</span> <small>${label}</small></div>`,
  );
  return `${buildWeeklyChart(WEEKLY_CHART_TITLES.tag_print, usage.series.tag_print)}
${buildWeeklyChart(WEEKLY_CHART_TITLES.scan, usage.series.scan)}
<section class="tiles">${tiles.join('')}</section>`;
}

function buildBarRow({ name, ratio, value, detail, accent }: BarRow): string {
  return `<tr><td class="name"><bdi>${escapeHtml(name)}</bdi></td>
<td colspan="${detail ? 1 : 2}"><div class="track"><div style="width: ${ratio * 100}%; background: ${escapeHtml(accent)}"></div></div></td>
${detail ? `<td class="number"><small>${detail}</small></td>` : ''}
<td class="number"><b>${value}</b></td></tr>`;
}

/** The heading is in the table's head, so that it repeats on every page of a long table. */
function buildBarTable({ title, summary, rows, emptyMessage }: BarChart): string {
  const emptyRow = `<tr><td colspan="4"><small>${emptyMessage}</small></td></tr>`;
  return `<table><colgroup><col style="width: 32%"><col><col style="width: 42mm"><col style="width: 14mm"></colgroup>
<thead><tr><th colspan="4">${buildHeading(title, rows.length > 0 ? summary : '')}</th></tr></thead>
<tbody>${rows.map(buildBarRow).join('') || emptyRow}</tbody></table>`;
}

export function buildProgressReportHtml(report: ProgressReport): string {
  const { analytics, schoolName, authorName, date, paper, fonts } = report;
  const barCharts = [buildSubjectChart(analytics.plans), ...buildProgressCharts(analytics)];
  const bodyHtml = `<header><p><b><bdi>${escapeHtml(schoolName)}</bdi></b></p>
<h1>Progress report</h1>
<p>${escapeHtml(describeScope(analytics, authorName))}</p></header>
<section class="tiles">${buildRings(analytics).map(buildRing).join('')}</section>
${buildUsageSections(analytics.usage)}
${barCharts.map(buildBarTable).join('\n')}
<footer><small>Plan completion is the plans that are ready or taught, divided by the periods on the
timetable, up to 100% for each teacher. Books tagged covers the whole library on the day of this report.
${analytics.usage ? describeUsageAge(analytics.usage) : ''}
Made by <bdi>${escapeHtml(authorName)}</bdi> on ${formatCalendarDate(date, 'd MMMM yyyy')}.</small></footer>`;

  return buildHtmlDocument({
    title: `${schoolName} progress report`,
    fonts,
    page: { ...paper, marginMm: PAGE_MARGIN_MM },
    css: PROGRESS_REPORT_CSS,
    bodyHtml,
  });
}

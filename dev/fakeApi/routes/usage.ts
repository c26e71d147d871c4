import { sumBy, times } from 'lodash';
import { z } from 'zod';
import { addCalendarDays, getWeekStart } from '../../../src/domain/calendar';
import { isVisible } from '../permissions';
import type { Route, RouteRequest } from '../router';
import type { Schemas } from '../types';

const EVENT_TYPES = ['scan', 'tag_print', 'plan_create', 'plan_export', 'ai_generate'];

const querySchema = z.object({
  start: z.iso.date(),
  weekCount: z.coerce.number().min(1).max(52),
  timeZone: z.string(),
});

function summarizeUsage(request: RouteRequest): Schemas['UsageSummary'] {
  const { school, member } = request.authenticateMember();
  const { start, weekCount, timeZone } = querySchema.parse(Object.fromEntries(request.query));
  // This locale formats a date as yyyy-MM-dd.
  const dateFormat = new Intl.DateTimeFormat('en-CA', { timeZone });
  const events = school
    .listRecords('events', event => isVisible(member, 'events', event))
    .map(event => ({ ...event, weekStart: getWeekStart(dateFormat.format(new Date(event.at))) }));

  const weeks = times(weekCount, index => {
    const weekStart = addCalendarDays(getWeekStart(start), index * 7);
    const weekEvents = events.filter(event => event.weekStart === weekStart);
    const counts = EVENT_TYPES.map(type => [
      type,
      sumBy(weekEvents, event => (event.type === type ? (event.labelCount ?? 1) : 0)),
    ]);
    return { weekStart, counts: Object.fromEntries(counts) };
  });
  return { isSchoolWide: member.role === 'admin', weeks };
}

export const USAGE_ROUTES: Route[] = [
  { method: 'GET', path: '/events/summary', handle: summarizeUsage },
];

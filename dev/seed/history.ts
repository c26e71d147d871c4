import { addHours, min, startOfISOWeek, subWeeks } from 'date-fns';
import { times } from 'lodash';
import type { TestUser } from '../api/accounts';
import type { Schemas } from '../api/ApiClient';
import { buildWeekPlans, type PlanSources } from './plans';
import type { Staff } from './school';

/** Each list has a value per week, from the current week backwards. */
interface History {
  scans: number[];
  labels: number[];
  /** 0 for the weeks that `seedPlans` fills. */
  plans: number[];
}

// prettier-ignore
const HISTORIES: Record<Exclude<keyof Staff, 'admin'>, History> = {
  maya: { scans: [21, 34, 12, 18, 41, 26, 30, 9], labels: [36, 60, 14, 24, 48, 30, 90], plans: [0, 0, 21, 23, 20, 22] },
  daniel: { scans: [6, 15, 4, 11, 19, 8, 22], labels: [0, 30, 0, 12, 28], plans: [0, 18, 16, 17, 15, 14] },
  priya: { scans: [9, 7, 0, 14, 6, 17], labels: [24, 0, 0, 26, 0, 18], plans: [0, 14, 12, 10, 11] },
  tomas: { scans: [2, 5, 0, 0, 12], labels: [0, 0, 0, 0, 20], plans: [0, 9, 8] },
  librarian: { scans: [38, 72, 25, 44, 96, 61, 110, 84, 47], labels: [46, 90, 30, 60, 120, 63, 150, 120], plans: [] },
};

/** Spreads `eventCount` events over the week, without dating any in the future. */
function buildEvents(
  type: Schemas['EventEdit']['type'],
  weeksAgo: number,
  eventCount: number,
): Schemas['EventEdit'][] {
  const now = new Date();
  const weekStart = subWeeks(startOfISOWeek(now), weeksAgo);
  return times(eventCount, index => ({
    type,
    at: min([addHours(weekStart, 9 + 24 * (index % 5)), now]).toISOString(),
  }));
}

async function seedMemberHistory(
  member: TestUser,
  { scans, labels, plans }: History,
  sources: PlanSources,
): Promise<void> {
  const planWeeks = plans.map((count, weeksAgo) =>
    buildWeekPlans(sources, member, [-weeksAgo, count]),
  );
  for (const edit of planWeeks.flat()) {
    await member.api.saveRecord('plans', edit);
  }
  await member.api.saveRecords('events', [
    ...scans.flatMap((count, weeksAgo) => buildEvents('scan', weeksAgo, count)),
    ...labels.flatMap((labelCount, weeksAgo) =>
      buildEvents('tag_print', weeksAgo, Math.sign(labelCount)).map(event => ({
        ...event,
        labelCount,
      })),
    ),
    ...planWeeks.flatMap((edits, weeksAgo) => [
      ...buildEvents('plan_create', weeksAgo, edits.filter(edit => !edit.aiGenerated).length),
      ...buildEvents('ai_generate', weeksAgo, edits.filter(edit => edit.aiGenerated).length),
      ...buildEvents('plan_export', weeksAgo, Math.sign(edits.length)),
    ]),
  ]);
}

/** Adds the past weeks' plans and usage events that Analytics charts. */
export async function seedHistory(staff: Staff, sources: PlanSources): Promise<void> {
  const keys = ['maya', 'daniel', 'priya', 'tomas', 'librarian'] as const;
  await Promise.all(keys.map(key => seedMemberHistory(staff[key], HISTORIES[key], sources)));
}

import { randomUUID } from 'node:crypto';
import { startOfTomorrow } from 'date-fns';
import { z } from 'zod';
import { HttpError } from '../errors';
import type { MemberContext } from '../FakeDatabase';
import { getVisibleRecord } from '../permissions';
import type { Route, RouteRequest } from '../router';
import { saveRecord } from '../saveRecord';
import type { Schemas } from '../types';

const DAILY_LIMIT = 20;

const generationSchema = z.looseObject({
  id: z.uuid(),
  topic: z.string().default(''),
  notes: z.string().default(''),
});

/** Counts the member's `ai_generate` events, so a test arranges the quota by storing some. */
function getQuota({ school, member }: MemberContext): Schemas['PlanQuota'] {
  const events = school.listRecords(
    'events',
    ({ type, userId }) => type === 'ai_generate' && userId === member.id,
  );
  return {
    limit: DAILY_LIMIT,
    remaining: Math.max(0, DAILY_LIMIT - events.length),
    resetAt: startOfTomorrow().toISOString(),
    isModelConfigured: true,
  };
}

/** Like the scripted model service, it answers `#unparseable` in the notes with a notice. */
function generatePlan(request: RouteRequest): Schemas['PlanRecord'] {
  const context = request.authenticateMember();
  const { id, topic, notes, ...fields } = generationSchema.parse(request.body);
  if (!context.school.findRecord('plans', id)) {
    const { remaining, resetAt } = getQuota(context);
    if (remaining === 0) {
      throw new HttpError(429, 'quota_exceeded', { resetAt });
    }
    const draft = { title: topic || 'Lesson', objectives: '<p>Sample</p>', aiGenerated: true };
    const aiNotice = notes.includes('#unparseable') ? 'unparseable' : null;
    saveRecord(context, 'plans', id, { ...fields, ...draft, aiNotice });
    saveRecord(context, 'events', randomUUID(), {
      type: 'ai_generate',
      at: new Date().toISOString(),
    });
  }
  return getVisibleRecord(context, 'plans', id);
}

export const PLAN_ROUTES: Route[] = [
  {
    method: 'GET',
    path: '/plans/quota',
    handle: request => getQuota(request.authenticateMember()),
  },
  { method: 'POST', path: '/plans/generate', handle: generatePlan },
  {
    method: 'DELETE',
    path: '/plans/generate/:id',
    handle: () => new Response(null, { status: 204 }),
  },
];

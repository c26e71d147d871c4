import { randomUUID } from 'node:crypto';
import type { TestUser } from '../../../dev/api/accounts';
import type { Schemas } from '../../../dev/api/ApiClient';
import { describeContract } from './describeContract';
import { createClass, createSubject } from './records';

async function generatePlan(user: TestUser, notes = '') {
  return user.api.request<Schemas['PlanRecord']>('POST', '/plans/generate', {
    id: randomUUID(),
    classId: (await createClass(user)).id,
    subjectId: (await createSubject(user)).id,
    date: '2027-01-11',
    topic: 'Fractions',
    durationMin: 60,
    notes,
  });
}

function getQuota({ api }: TestUser) {
  return api.request<Schemas['PlanQuota']>('GET', '/plans/quota');
}

describeContract('plan generation', context => {
  it('returns an AI draft and takes one request from the quota', async () => {
    const { remaining } = await getQuota(context.admin);

    const plan = await generatePlan(context.admin);

    expect(plan).toMatchObject({ state: 'draft', aiGenerated: true, durationMin: 60 });
    expect(await getQuota(context.admin)).toMatchObject({ limit: 20, remaining: remaining - 1 });
  });

  it('marks unparseable output with a notice', async () => {
    expect((await generatePlan(context.admin, '#unparseable')).aiNotice).toBe('unparseable');
  });
});

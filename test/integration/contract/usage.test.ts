import { addMember, type TestUser } from '../../../dev/api/accounts';
import type { Schemas } from '../../../dev/api/ApiClient';
import { describeContract, getRefusal } from './describeContract';

describeContract('usage summary', context => {
  function fetchSummary(user: TestUser, weekCount: number): Promise<Schemas['UsageSummary']> {
    const query = `start=2024-01-03&weekCount=${weekCount}&timeZone=Pacific/Auckland`;
    return user.api.request('GET', `/events/summary?${query}`);
  }

  it('counts a teacher’s own events in the weeks of their time zone', async () => {
    const teacher = await addMember(context.admin, { role: 'teacher', displayName: 'Maya Hart' });
    await context.admin.api.saveRecord('events', { type: 'scan', at: '2024-01-03T09:00:00Z' });
    await teacher.api.saveRecords('events', [
      { type: 'scan', at: '2024-01-07T10:59:59Z' },
      { type: 'tag_print', at: '2024-01-07T11:00:00Z', labelCount: 30 },
    ]);

    expect(await fetchSummary(teacher, 2)).toMatchObject({
      isSchoolWide: false,
      weeks: [
        { weekStart: '2024-01-01', counts: { scan: 1, tag_print: 0 } },
        { weekStart: '2024-01-08', counts: { scan: 0, tag_print: 30 } },
      ],
    });
  });

  it('refuses more than 52 weeks', async () => {
    expect(await getRefusal(fetchSummary(context.admin, 53))).toMatchObject({ status: 422 });
  });
});

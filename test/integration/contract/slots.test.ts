import { randomUUID } from 'node:crypto';
import { describeContract, getRefusal } from './describeContract';
import { createEntry } from './records';

describeContract('slots', context => {
  function buildSlot(day: number) {
    return { id: randomUUID(), day, start: '08:00', end: '08:45', kind: 'period' as const };
  }

  function regenerate(slot: object, confirmedEntryCount = 0): Promise<unknown> {
    return context.admin.api.request('POST', '/slots/regenerate', {
      slots: [slot],
      confirmedEntryCount,
    });
  }

  async function createBookedSlot(day: number) {
    const slot = buildSlot(day);
    await regenerate(slot);
    return { slot, entry: await createEntry(context.admin, { slotId: slot.id }) };
  }

  it('refuses to regenerate a day that has entries', async () => {
    await createBookedSlot(1);

    const refusal = await getRefusal(regenerate(buildSlot(1)));

    expect(refusal).toMatchObject({
      status: 409,
      code: 'entries_exist',
      conflict: { entryCount: 1 },
    });
  });

  it('clears the entries once their count is confirmed', async () => {
    const { entry } = await createBookedSlot(2);

    await regenerate(buildSlot(2), 1);

    expect(await context.admin.api.listRecords('entries')).not.toContainEqual(
      expect.objectContaining({ id: entry.id }),
    );
  });

  it('ignores a repeated regeneration', async () => {
    const { slot, entry } = await createBookedSlot(3);

    await regenerate(slot, 1);

    expect(await context.admin.api.getRecord('entries', entry.id)).toMatchObject({
      slotId: slot.id,
    });
  });

  it('refuses an overlapping slot', async () => {
    await regenerate(buildSlot(4));

    const refusal = await getRefusal(context.admin.api.saveRecord('slots', buildSlot(4)));

    expect(refusal).toMatchObject({ status: 409, code: 'slot_overlap' });
  });
});

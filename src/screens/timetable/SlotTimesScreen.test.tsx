import { screen } from '@testing-library/react-native';
import { confirmDateTime } from '../../../test/platform/fakeInputs';
import { buildMathsEntry, pressButton, renderTimetable } from '../../../test/renderTimetable';

async function saveTime(period: RegExp, field: RegExp, time: string): Promise<void> {
  await pressButton(period);
  await pressButton(field);
  confirmDateTime(new Date(`2027-01-11T${time}`));
  await pressButton('Save times');
}

describe('Period times', () => {
  it('lengthens a period on every day, moves the next one and keeps its lesson', async () => {
    const app = await renderTimetable({
      route: ['SlotTimes'],
      records: { entries: [buildMathsEntry()] },
    });

    await saveTime(/^08:00 to 08:45/, /^Ends/, '09:00');

    await app.synchronize();
    expect(app.school.listRecords('slots').map(({ day, start, end }) => [day, start, end])).toEqual(
      [
        [1, '08:00', '09:00'],
        [1, '09:00', '09:45'],
        [2, '08:00', '09:00'],
      ],
    );
    expect(app.school.listRecords('entries')).toHaveLength(1);
  });

  it('names the period that new times would overlap', async () => {
    await renderTimetable({ route: ['SlotTimes'] });

    await saveTime(/^08:45 to 09:30/, /^Starts/, '08:30');

    expect(
      screen.getByText("That overlaps Monday's period from 08:00 to 08:45."),
    ).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';
import {
  buildMathsEntry,
  CLASS_3A,
  DANIEL,
  MONDAY_FIRST,
  pressButton,
  renderTimetable,
  TUESDAY_FIRST,
} from '../../../test/renderTimetable';

function renderHome(time: string, entry = buildMathsEntry()) {
  const otherEntry = buildMathsEntry({ classId: CLASS_3A.id, teacherId: DANIEL.id });
  return renderTimetable({ role: 'teacher', time, records: { entries: [entry, otherEntry] } });
}

describe('CurrentLesson', () => {
  it.each([
    ['06:30', 'Next · at 08:00'],
    ['07:50', 'Next · in 10 min'],
    ['08:11', 'Now · 34 min left'],
  ])('at %s says "%s"', async (time, expected) => {
    await renderHome(time);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  it('is absent after the last lesson', async () => {
    await renderHome('08:45');

    expect(screen.queryByText('Maths with 4B')).not.toBeOnTheScreen();
  });
});

describe('TodayLessons', () => {
  it("starts a plan for one of today's lessons", async () => {
    const app = await renderHome('07:00');

    await pressButton('08:00 to 08:45 · Maths · 4B · Add plan');

    expect(app.getCurrentRoute()?.params).toMatchObject({
      lesson: { date: '2027-01-11', slotId: MONDAY_FIRST.id },
    });
  });

  it('names the next lesson on a day without any', async () => {
    await renderHome('07:00', buildMathsEntry({ slotId: TUESDAY_FIRST.id }));

    expect(screen.getByText('Next: Maths with 4B on Tuesday at 08:00')).toBeOnTheScreen();
  });
});

import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildSubject } from '../../../test/recordBuilders';
import { buildMathsPlan, MATHS, renderPlansApp, TODAY } from '../../../test/renderPlansApp';
import { pressButton, pressRadio } from '../../../test/userActions';
import { addCalendarDays } from '../../domain/calendar';

const ART = buildSubject({ name: 'Art' });

function renderExport() {
  const plans = [
    buildMathsPlan(),
    buildMathsPlan({ subjectId: ART.id }),
    buildMathsPlan({ date: addCalendarDays(TODAY, -7) }),
  ];
  return renderPlansApp({ route: ['ExportPlans'], records: { plans, subjects: [MATHS, ART] } });
}

describe('Export Plans', () => {
  it('shares the current week offline and records the event', async () => {
    const app = await renderExport();
    await app.setOffline(true);

    await pressButton('Export 2 plans');
    await waitFor(() => expect(app.platform.shareSheet.shareFile).toHaveBeenCalled());
    await app.setOffline(false);

    await waitFor(() =>
      expect(app.school.listRecords('events')).toMatchObject([{ type: 'plan_export' }]),
    );
  });

  it('counts only the chosen subjects', async () => {
    await renderExport();
    await pressButton('Subjects: All subjects');

    await userEvent.press(await screen.findByRole('checkbox', { name: 'Art' }));
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Export 1 plan' })).toBeEnabled();
  });

  it('disables the button for a week without plans', async () => {
    await renderExport();

    await pressRadio('Next week');

    expect(screen.getByRole('button', { name: 'Export 0 plans' })).toBeDisabled();
  });

  it('reports a PDF that could not be made', async () => {
    const { platform } = await renderExport();
    platform.pdf.generatePdf.mockRejectedValue(new Error('No space left on device'));

    await pressButton('Export 2 plans');

    expect(await screen.findByText(/couldn't be made/)).toBeOnTheScreen();
  });
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { buildEvent } from '../../../test/recordBuilders';
import { LESSON, renderPlansApp } from '../../../test/renderPlansApp';
import { pressButton } from '../../../test/userActions';

const GENERATE_REQUEST = 'POST /plans/generate';

function renderAiPlan(usedCount = 0) {
  return renderPlansApp({
    route: ['AiPlan', { lesson: { ...LESSON, durationMin: 60 }, topic: 'Fractions' }],
    records: { events: times(usedCount, () => buildEvent({ type: 'ai_generate' })) },
  });
}

describe('AI Plan', () => {
  it('opens the draft with the AI flag and the requested duration', async () => {
    await renderAiPlan();

    await pressButton('Generate plan');

    expect(await screen.findByText('Drafted with AI')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('60');
  });

  it('shows a notice above unparseable output', async () => {
    await renderAiPlan();
    fireEvent.changeText(screen.getByLabelText('Notes'), '#unparseable');

    await pressButton('Generate plan');

    expect(await screen.findByText(/didn't fit the sections/)).toBeOnTheScreen();
  });

  it.each([
    [422, 'model_refused', /wouldn't write this lesson/],
    [504, 'model_timeout', /took too long/],
    [502, 'model_failed', /isn't answering/],
    [503, 'worker_unavailable', /is paused/],
    [503, 'model_not_configured', /isn't set up/],
  ])('keeps the form and explains %i %s', async (status, code, message) => {
    const { api } = await renderAiPlan();
    api.refuseRequests(GENERATE_REQUEST, { status, code });

    await pressButton('Generate plan');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Fractions');
  });

  it.each([
    ['service_unavailable', 1],
    ['model_failed', 2],
  ])('uses, with a retry after %s, %i distinct ids', async (code, expectedIdCount) => {
    const { api } = await renderAiPlan();
    api.refuseRequests(GENERATE_REQUEST, { status: 502, code }, 1);
    await pressButton('Generate plan');
    await screen.findByText(/Try again/);

    await pressButton('Generate plan');
    await screen.findByText('Drafted with AI');

    const bodies = api.listRequests(GENERATE_REQUEST).map(({ body }) => JSON.stringify(body));
    expect(new Set(bodies).size).toBe(expectedIdCount);
  });

  it('cancels on the server and returns to the form', async () => {
    const { api } = await renderAiPlan();
    api.holdRequests(GENERATE_REQUEST);
    await pressButton('Generate plan');
    await waitFor(() => expect(api.listRequests(GENERATE_REQUEST)).toHaveLength(1));

    await pressButton('Cancel');

    await waitFor(() => expect(api.listRequests('DELETE /plans/generate')).toHaveLength(1));
    expect(screen.getByLabelText('Topic')).toHaveDisplayValue('Fractions');
  });

  it('disables the button and shows the reset time at the limit', async () => {
    await renderAiPlan(20);

    expect(await screen.findByRole('button', { name: /^Available \w+ 00:00$/ })).toBeDisabled();
  });

  it('says that it needs a connection while offline', async () => {
    const app = await renderAiPlan();

    await app.setOffline(true);

    expect(screen.getByText(/needs a connection/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate plan' })).toBeDisabled();
  });
});

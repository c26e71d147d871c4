import { act, screen, waitFor } from '@testing-library/react-native';
import { subWeeks } from 'date-fns';
import times from 'lodash/times';
import {
  buildBook,
  buildEvent,
  buildMember,
  buildTag,
  USER_ID,
} from '../../../test/recordBuilders';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../../test/renderApp';
import { pressButton, pressRadio } from '../../../test/userActions';
import { recordUsageEvent } from '../../store/records/recordActions';
import { selectInFlightEventIds } from '../../store/selectors/analytics';

const SUMMARY_REQUEST = 'GET /events/summary';
const book = buildBook();

/** The school has three books, of which one is tagged, and two scans this week. */
function renderSchool({ records, ...options }: RenderAppOptions = {}): Promise<RenderedApp> {
  return renderApp({
    ...options,
    records: {
      books: [book, buildBook(), buildBook()],
      tags: [buildTag({ targetId: book.id, state: 'printed' })],
      events: [buildEvent(), buildEvent()],
      ...records,
    },
  });
}

function findScanChart(thisWeekCount: number) {
  return screen.findByRole('img', { name: new RegExp(`^Scans per week.*: ${thisWeekCount}$`) });
}

async function renderCharts(options?: RenderAppOptions): Promise<RenderedApp> {
  const app = await renderSchool({ ...options, route: ['Analytics'] });
  await findScanChart(2);
  return app;
}

function recordScan(app: RenderedApp): void {
  act(() => app.getStore().dispatch(recordUsageEvent('scan')));
}

describe('AnalyticsScreen', () => {
  it('offers a first step in a new school', async () => {
    const app = await renderApp({ route: ['Analytics'] });

    await pressButton('Scan a book');

    expect(app.getCurrentRoute()?.name).toBe('Scanner');
  });

  it('shows a librarian the tagged books and a hint instead of a completion', async () => {
    await renderCharts({ role: 'librarian' });

    expect(
      screen.getByRole('img', { name: /^Books tagged: 33%, 1\stagged, 2\suntagged$/ }),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('img', { name: 'Plan completion: No periods on the timetable' }),
    ).toBeOnTheScreen();
    expect(screen.queryByText('Progress by teacher')).toBeNull();
  });

  it('expands a long list of teachers', async () => {
    const members = times(9, index => buildMember({ displayName: `Teacher ${index}` }));
    await renderCharts({ records: { members } });
    expect(screen.queryByText('Teacher 8')).toBeNull();

    await pressButton('Show all 9: Progress by teacher');

    expect(screen.getByText('Teacher 8')).toBeOnTheScreen();
  });

  it('steps through the weeks of a long term', async () => {
    const lastWeekScan = buildEvent({ at: subWeeks(new Date(), 1).toISOString() });
    await renderCharts({ records: { events: [lastWeekScan, buildEvent(), buildEvent()] } });
    await pressRadio('This term');

    await pressButton('Previous week: Scans per week');

    expect(screen.getByText(/^Week of .*: 1$/)).toBeOnTheScreen();
  });

  it('shows a shimmer while nothing is cached', async () => {
    const app = await renderSchool();
    app.api.holdRequests(SUMMARY_REQUEST);

    app.navigate('Analytics');

    expect(await screen.findByRole('progressbar', { name: /^Loading scans/ })).toBeOnTheScreen();
  });

  it('retries a failed request', async () => {
    const app = await renderSchool();
    app.api.refuseRequests(SUMMARY_REQUEST, { status: 500, code: 'internal_error' }, 1);
    app.navigate('Analytics');

    await pressButton('Retry');

    expect(await findScanChart(2)).toBeOnTheScreen();
  });

  it('adds an offline scan to the stored counts after a restart', async () => {
    const app = await renderCharts();
    await app.setOffline(true);
    recordScan(app);

    await app.restart();
    app.navigate('Analytics');

    expect(await findScanChart(3)).toBeOnTheScreen();
    expect(screen.getByText(/^Scans, printing and activity last updated/)).toBeOnTheScreen();
  });

  it('counts a scan once when the server has it but has not acknowledged it', async () => {
    const app = await renderSchool();
    app.api.holdRequests('PUT /events');
    recordScan(app);
    const listInFlightIds = () => selectInFlightEventIds(app.getStore().getState());
    await waitFor(() => expect(listInFlightIds()).toHaveLength(1));
    app.school.putRecord('events', buildEvent({ id: listInFlightIds()[0] }));

    app.navigate('Analytics');

    expect(await findScanChart(3)).toBeOnTheScreen();
  });

  it('keeps counting a scan after it has left the outbox', async () => {
    const app = await renderCharts();

    recordScan(app);
    await app.synchronize();

    expect(await findScanChart(3)).toBeOnTheScreen();
  });

  it('hides the school’s stored counts from a former administrator', async () => {
    const app = await renderCharts();
    app.api.holdRequests(SUMMARY_REQUEST);

    app.school.updateRecords(
      'members',
      ({ id }) => id === USER_ID,
      () => ({ role: 'teacher' }),
    );
    await app.synchronize();

    expect(await screen.findByRole('progressbar', { name: /^Loading scans/ })).toBeOnTheScreen();
  });

  it('shares a report with escaped names offline, and says what it leaves out', async () => {
    const members = [buildMember({ displayName: '<i>Daniel</i>' })];
    const app = await renderSchool({ school: { name: '<i>Hill</i>' }, records: { members } });
    await app.setOffline(true);
    app.navigate('Analytics');

    await pressButton('Share progress report');

    await waitFor(() => expect(app.platform.shareSheet.shareFile).toHaveBeenCalled());
    const html = app.platform.pdf.generatePdf.mock.lastCall?.[0].html;
    expect(html).toContain('&lt;i&gt;Daniel');
    expect(html).not.toContain('<i>');
    expect(html).toContain('Scans and tags printed are left out');
  });

  it('says when the report could not be made', async () => {
    const app = await renderCharts();
    app.platform.pdf.generatePdf.mockRejectedValueOnce(new Error('The renderer failed'));

    await pressButton('Share progress report');

    expect(await screen.findByText("The PDF couldn't be made.")).toBeOnTheScreen();
  });
});

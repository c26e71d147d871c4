import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildTag } from '../../../test/recordBuilders';
import { renderApp, type RenderedApp } from '../../../test/renderApp';
import { chooseOption, pressButton } from '../../../test/userActions';
import type { LocalFile } from '../../platform/FileStorage';
import { selectMediaFiles } from '../../store/uploads/mediaFileList';
import type { Tag } from '../../types/records';

function openPrintSheet(tags: Tag[], selectedTags = tags): Promise<RenderedApp> {
  return renderApp({
    records: { tags },
    route: ['PrintSheet', { tagIds: selectedTags.map(({ id }) => id) }],
  });
}

/** On Avery 5160, the first job ends after 80 copies of the third tag. */
function buildTagsForTwoJobs(): Tag[] {
  return [1, 2, 3].map(() => buildTag({ copies: 200, codeType: 'none' }));
}

/** Starts a print, presses Cancel while the renderer runs, and then lets the renderer finish. */
async function cancelDuringPdfRendering({ platform }: RenderedApp): Promise<void> {
  let resolvePdf: (file: LocalFile) => void;
  platform.pdf.generatePdf.mockReturnValue(new Promise(resolve => (resolvePdf = resolve)));
  await pressButton('Print');
  await waitFor(() => expect(platform.pdf.generatePdf).toHaveBeenCalled());
  await pressButton('Cancel');
  await screen.findByRole('button', { name: 'Print' });
  await act(async () => resolvePdf(platform.files.createFile('a.pdf', 'application/pdf', '')));
}

async function readServerState(app: RenderedApp) {
  await app.synchronize();
  return {
    states: app.school.listRecords('tags').map(({ state }) => state),
    labelCounts: app.school.listRecords('events').map(({ labelCount }) => labelCount),
  };
}

describe('printing', () => {
  it('marks the tags as printed and records one event for all labels', async () => {
    const app = await openPrintSheet([buildTag({ copies: 2 }), buildTag()]);

    await pressButton('Print');

    await screen.findByText('3 labels printed');
    expect(await readServerState(app)).toEqual({
      states: ['printed', 'printed'],
      labelCounts: [3],
    });
  });

  it('keeps drafts when the printer reports no outcome and the user denies it', async () => {
    const app = await openPrintSheet([buildTag()]);
    app.platform.printer.printPdf.mockResolvedValue('unknown');
    await pressButton('Print');

    await pressButton('Not yet');

    await waitFor(() => expect(screen.queryByText('Did the labels print?')).not.toBeOnTheScreen());
    expect(await readServerState(app)).toEqual({ states: ['draft'], labelCounts: [] });
  });

  it('marks a shared tag as printed once the user confirms it', async () => {
    const app = await openPrintSheet([buildTag()]);
    await pressButton('Share PDF');

    await pressButton('Yes, they printed');

    await screen.findByText('1 label printed');
    expect(await readServerState(app)).toEqual({ states: ['printed'], labelCounts: [1] });
  });

  it('opens no print dialog after Cancel', async () => {
    const app = await openPrintSheet([buildTag()]);

    await cancelDuringPdfRendering(app);

    expect(app.platform.printer.printPdf).not.toHaveBeenCalled();
  });

  it('adds no recent file after Cancel', async () => {
    const app = await openPrintSheet([buildTag()]);

    await cancelDuringPdfRendering(app);

    expect(selectMediaFiles(app.getStore().getState())).toEqual([]);
  });

  it('reports a PDF that cannot be made and keeps the drafts', async () => {
    const app = await openPrintSheet([buildTag()]);
    app.platform.pdf.generatePdf.mockRejectedValue(new Error('The disk is full'));

    await pressButton('Print');

    expect(await screen.findByText(/couldn't be sent/)).toBeOnTheScreen();
    expect((await readServerState(app)).states).toEqual(['draft']);
  });

  it('prints 600 labels as two jobs of whole sheets', async () => {
    const app = await openPrintSheet(buildTagsForTwoJobs());
    await pressButton('Print 480 labels');

    await pressButton('Print');

    await screen.findByText('120 labels printed');
    expect(await readServerState(app)).toEqual({
      states: ['printed', 'printed', 'printed'],
      labelCounts: [480, 120],
    });
  });

  it('keeps a tag a draft while some of its copies wait for the next job', async () => {
    const app = await openPrintSheet(buildTagsForTwoJobs());

    await pressButton('Print 480 labels');

    await screen.findByText('480 labels printed, 120 to go');
    expect((await readServerState(app)).states.sort()).toEqual(['draft', 'printed', 'printed']);
  });

  it('prints tags that need different sheets one kind at a time', async () => {
    const app = await openPrintSheet([buildTag(), buildTag({ templateId: 'classic-bookplate' })]);

    await pressButton('Print 1 label');

    await screen.findByRole('button', { name: /^Avery 5164/ });
    expect((await readServerState(app)).states.sort()).toEqual(['draft', 'printed']);
  });
});

describe('the print settings', () => {
  it('remember the sheet after a restart', async () => {
    const tag = buildTag();
    const app = await openPrintSheet([tag]);
    await chooseOption(/^Avery 5160/, /^Avery 5161/);

    await app.restart();
    app.navigate('PrintSheet', { tagIds: [tag.id] });

    expect(screen.getByRole('button', { name: /^Avery 5161, 20 per page/ })).toBeOnTheScreen();
  });

  it('print an alignment page that changes no tag', async () => {
    const app = await openPrintSheet([buildTag()]);
    await pressButton(/^Printer alignment/);

    await pressButton('Print test page');

    await waitFor(() => expect(app.platform.printer.printPdf).toHaveBeenCalledTimes(1));
    expect(await readServerState(app)).toEqual({ states: ['draft'], labelCounts: [] });
  });

  it('take the first unused label from a list', async () => {
    await openPrintSheet([buildTag({ copies: 28, codeType: 'none' })]);

    await chooseOption(/^Start at label 1,/, 'Label 5, Row 2, column 2');

    expect(screen.getByText('28 labels on 2 sheets')).toBeOnTheScreen();
  });

  it('add another tag to the sheet', async () => {
    const tag = buildTag();
    await openPrintSheet([tag, buildTag({ targetLabel: 'Matilda' })], [tag]);
    await pressButton(/^1 tag,/);

    fireEvent.press(await screen.findByRole('checkbox', { name: /^Matilda/ }));

    await pressButton('Done');
    expect(await screen.findByText('2 labels on 1 sheet')).toBeOnTheScreen();
  });

  it('block an unscannable barcode until it becomes a QR code', async () => {
    await openPrintSheet([buildTag({ templateId: 'mini-label', codeType: 'barcode' })]);
    await chooseOption(/^Avery 5167/, /^Avery L7651/);
    expect(await screen.findByRole('button', { name: 'Print' })).toBeDisabled();

    await pressButton('Use a QR code');

    expect(screen.getByRole('button', { name: 'Print' })).toBeEnabled();
  });
});

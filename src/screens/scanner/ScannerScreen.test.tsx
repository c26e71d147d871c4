import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildBook, buildClass, buildTag } from '../../../test/recordBuilders';
import { renderApp, type RenderAppOptions } from '../../../test/renderApp';
import type { CameraPermission } from '../../platform/Camera';
import { selectFailures } from '../../store/selectors/sync';

const ISBN = '9781234567897';
const TAG_ID = '1a2b3c4d-0000-4000-8000-000000000001';

async function openScanner(records?: RenderAppOptions['records']) {
  const app = await renderApp({ records, route: ['Scanner'] });
  await screen.findByTestId('code-scanner');
  return { ...app, camera: app.platform.camera };
}

async function openBatchScan(records?: RenderAppOptions['records']) {
  const app = await openScanner(records);
  fireEvent.press(screen.getByRole('radio', { name: 'Whole shelf' }));
  return app;
}

async function openScannerWithPermission(permission: CameraPermission) {
  const app = await renderApp();
  app.platform.camera.permission = permission;
  app.navigate('Scanner');
  return app;
}

function typeCode(code: string) {
  fireEvent.press(screen.getByRole('button', { name: 'Type a code' }));
  fireEvent.changeText(screen.getByLabelText('ISBN or tag code'), code);
  fireEvent.press(screen.getByRole('button', { name: /^(Add|Find) book$/ }));
}

async function undoLastScan() {
  const [button] = await screen.findAllByRole('button', { name: /^Undo/ });
  fireEvent.press(button);
}

describe('camera access', () => {
  it('starts the camera once the user allows it', async () => {
    await openScannerWithPermission('undetermined');

    expect(await screen.findByTestId('code-scanner')).toBeOnTheScreen();
  });

  it('opens the settings when the permission is denied', async () => {
    const { platform } = await openScannerWithPermission('blocked');

    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(platform.camera.openSettings).toHaveBeenCalled();
  });

  it('starts the camera on return from the settings', async () => {
    const { platform } = await openScannerWithPermission('blocked');
    await screen.findByText('The camera is switched off');

    platform.camera.permission = 'granted';
    act(() => platform.appLifecycle.enterForeground());

    expect(await screen.findByTestId('code-scanner')).toBeOnTheScreen();
  });

  it('says so when the device has no camera', async () => {
    await openScannerWithPermission('unavailable');

    expect(await screen.findByText('No camera to scan with')).toBeOnTheScreen();
  });

  it('stops the camera when another screen opens', async () => {
    const { camera, navigate } = await openScanner();

    navigate('Classes');

    expect(camera.activeScanner).toBeNull();
  });

  it('switches the torch on', async () => {
    const { camera } = await openScanner();

    fireEvent.press(screen.getByRole('button', { name: 'Turn torch on' }));

    expect(camera.activeScanner?.isTorchOn).toBe(true);
  });
});

describe('one book', () => {
  const book = buildBook({ isbn: ISBN });
  const tag = buildTag({ id: TAG_ID, targetId: book.id, studentName: 'Amara' });

  it.each([
    [ISBN, 'BookDetail', { bookId: book.id }],
    [`${ISBN}#T-1a2b3c4d`, 'TagDetail', { tagId: TAG_ID }],
    ['T-1a2b3c4d', 'TagDetail', { tagId: TAG_ID }],
    [`${ISBN}#T-ffffffff`, 'BookDetail', { bookId: book.id }],
    ['9788123456782', 'BookEditor', { isbn: '9788123456782' }],
  ])('opens %s in %s', async (code, name, params) => {
    const { camera, getCurrentRoute } = await openScanner({ books: [book], tags: [tag] });

    camera.detectCode(code);

    expect(getCurrentRoute()).toMatchObject({ name, params });
  });

  it('asks which tag was scanned when two share a code', async () => {
    const otherTag = buildTag({ id: TAG_ID.replace(/1$/, '2'), studentName: 'Leo' });
    const app = await openScanner({ books: [book], tags: [tag, otherTag] });

    app.camera.detectCode('T-1a2b3c4d');
    fireEvent.press(await screen.findByRole('radio', { name: /Leo/ }));

    expect(app.getCurrentRoute()?.params).toEqual({ tagId: otherTag.id });
  });

  it.each([
    ['078073004508', /shop's barcode/],
    ['5012345678900', /add the item by its title/],
    ['T-ffffffff', /isn't in your school/],
    ['https://school.example', /isn't an ISBN or a Classmark tag/],
  ])('explains the unrecognised code %s', async (code, message) => {
    const { camera } = await openScanner();

    camera.detectCode(code);

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('shows a mistyped ISBN under its field', async () => {
    await openScanner();

    typeCode('9780000000001');

    expect(screen.getByText('That ISBN has a mistyped digit.')).toBeOnTheScreen();
  });
});

describe('whole shelf', () => {
  it('counts 30 frames with one misread as one copy and one usage event', async () => {
    const { camera, school, synchronize } = await openBatchScan();

    camera.detectCode(ISBN, 14);
    camera.detectCode('9788123456782', 1);
    camera.detectCode(ISBN, 15);
    await synchronize();

    expect(school.listRecords('books')).toMatchObject([{ isbn: ISBN, copies: 1 }]);
    expect(school.listRecords('events')).toMatchObject([{ type: 'scan' }]);
  });

  it('files a new book under the chosen class and its grade', async () => {
    const classGroup = buildClass({ name: '4B', gradeLevel: '4' });
    const { camera, school, synchronize } = await openBatchScan({ classes: [classGroup] });
    fireEvent.press(screen.getByRole('button', { name: 'Class: No class' }));
    fireEvent.press(await screen.findByRole('radio', { name: '4B' }));

    camera.detectCode(ISBN);
    await synchronize();

    expect(school.listRecords('books')).toMatchObject([
      { classId: classGroup.id, gradeLevel: '4' },
    ]);
  });

  it('adds a copy of a catalogued book', async () => {
    const app = await openBatchScan({ books: [buildBook({ isbn: ISBN, copies: 2 })] });

    app.camera.detectCode(ISBN);
    await app.synchronize();

    expect(app.school.listRecords('books')).toMatchObject([{ copies: 3 }]);
  });

  it('skips a catalogued book when asked to', async () => {
    const app = await openBatchScan({ books: [buildBook({ isbn: ISBN, copies: 2 })] });
    fireEvent(screen.getByLabelText('Skip catalogued books'), 'valueChange', true);

    app.camera.detectCode(ISBN);
    await app.synchronize();

    expect(app.school.listRecords('books')).toMatchObject([{ copies: 2 }]);
  });

  it('undoes a new book', async () => {
    const { camera, school, synchronize } = await openBatchScan();
    camera.detectCode(ISBN);

    await undoLastScan();
    await synchronize();

    expect(school.listRecords('books')).toEqual([]);
  });

  it('undoes an added copy', async () => {
    const app = await openBatchScan({ books: [buildBook({ isbn: ISBN, copies: 1 })] });
    app.camera.detectCode(ISBN);

    await undoLastScan();
    await app.synchronize();

    expect(app.school.listRecords('books')).toMatchObject([{ copies: 1 }]);
  });

  it("keeps a colleague's book when an offline scan of the same ISBN is undone", async () => {
    const app = await openBatchScan();
    await app.setOffline(true);
    app.camera.detectCode(ISBN);
    app.school.putRecord('books', buildBook({ isbn: ISBN, copies: 2 }));
    await app.setOffline(false);

    await undoLastScan();
    await app.synchronize();

    expect(app.school.listRecords('books')).toMatchObject([{ copies: 2 }]);
  });

  it('takes an undone copy from the waiting duplicate, not from the merged book', async () => {
    const app = await openBatchScan();
    await app.setOffline(true);
    app.camera.detectCode(ISBN);
    typeCode(ISBN);
    app.school.putRecord('books', buildBook({ isbn: ISBN, copies: 5 }));
    await app.setOffline(false);
    await app.synchronize();

    await undoLastScan();
    await app.synchronize();

    expect(app.school.listRecords('books')).toMatchObject([{ copies: 5 }]);
    expect(selectFailures(app.getStore().getState())).toMatchObject([{ record: { copies: 1 } }]);
  });

  it('refuses to undo a copy after a colleague has lowered the count', async () => {
    const book = buildBook({ isbn: ISBN, copies: 2 });
    const app = await openBatchScan({ books: [book] });
    app.camera.detectCode(ISBN);
    await app.synchronize();
    app.school.putRecord('books', book);
    await app.synchronize();

    await undoLastScan();
    await app.synchronize();

    expect(app.school.listRecords('books')).toMatchObject([{ copies: 2 }]);
    expect(screen.getByText(/has changed since you scanned it/)).toBeOnTheScreen();
  });

  it('refuses to undo a new book that a colleague has tagged', async () => {
    const app = await openBatchScan();
    app.camera.detectCode(ISBN);
    await app.synchronize();
    app.school.putRecord('tags', buildTag({ targetId: app.school.listRecords('books')[0]?.id }));
    await app.synchronize();

    await undoLastScan();
    await app.synchronize();

    expect(app.school.listRecords('books')).toHaveLength(1);
  });

  it('queues no deletion of a synced book when its scan is undone offline', async () => {
    const app = await openBatchScan();
    app.camera.detectCode(ISBN);
    await app.synchronize();
    await app.setOffline(true);

    await undoLastScan();
    await app.setOffline(false);
    await app.synchronize();

    expect(app.school.listRecords('books')).toHaveLength(1);
  });

  it('passes the scanned books on to the templates', async () => {
    const book = buildBook({ isbn: ISBN });
    const { camera, getCurrentRoute } = await openBatchScan({ books: [book] });
    camera.detectCode(ISBN);

    fireEvent.press(screen.getByRole('button', { name: 'Finish and make tags' }));

    expect(getCurrentRoute()).toMatchObject({ name: 'Templates', params: { bookIds: [book.id] } });
  });
});

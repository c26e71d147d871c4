import { act, renderHook, waitFor } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';
import { createFakePlatform } from '../../test/platform/createFakePlatform';
import { buildBook } from '../../test/recordBuilders';
import { startFakeSchool } from '../../test/startFakeSchool';
import { TestDevice } from '../../test/TestDevice';
import { selectMediaFiles } from '../store/uploads/mediaFileList';
import { useCoverPicker } from './useCoverPicker';
import { useCoverUri } from './useCoverUri';
import { usePdfFiles, type PdfFileRequest } from './usePdfFiles';
import { usePdfSharing } from './usePdfSharing';
import { useRecord } from './useRecord';
import { PlatformContext } from './useServices';

const book = buildBook();
const PDF_REQUEST: PdfFileRequest = {
  html: '<h1>Week 2</h1>',
  fileName: 'Timetable.pdf',
  pageWidthMm: 297,
  pageHeightMm: 210,
  kind: 'timetable',
};

async function renderOfflineHook<T>(useHook: () => T) {
  const { api, user } = await startFakeSchool({ records: { books: [book] } });
  const platform = createFakePlatform();
  const device = await (await TestDevice.start(api.url, platform)).signIn(user);
  device.goOffline();
  const wrapper = ({ children }: { children: ReactNode }) => (
    <PlatformContext value={platform}>
      <Provider store={device.store}>{children}</Provider>
    </PlatformContext>
  );
  return { device, platform, result: renderHook(useHook, { wrapper }).result };
}

describe('usePdfFiles', () => {
  it('stores a PDF and queues its upload while offline', async () => {
    const { device, platform, result } = await renderOfflineHook(usePdfFiles);

    const file = await result.current.createPdf(PDF_REQUEST);

    expect([...platform.files.storedFiles.values()]).toEqual([file]);
    expect(selectMediaFiles(device.state)).toMatchObject([
      { fileName: 'Timetable.pdf', kind: 'timetable', isLandscape: true, uploadState: 'waiting' },
    ]);
  });
});

describe('usePdfSharing', () => {
  it('keeps no file and reports no error when it is cancelled', async () => {
    const { device, platform, result } = await renderOfflineHook(() =>
      usePdfSharing('timetablePdf', () => PDF_REQUEST),
    );

    await act(async () => {
      const sharing = result.current.sharePdf();
      result.current.cancelSharing();
      await sharing;
    });

    expect(selectMediaFiles(device.state)).toEqual([]);
    expect(platform.files.storedFiles.size).toBe(0);
    expect(platform.crashReporter.recordError).not.toHaveBeenCalled();
  });
});

describe('useCoverPicker', () => {
  function useBookCover() {
    const uri = useCoverUri(useRecord('books', book.id)?.coverMediaId ?? null);
    return { ...useCoverPicker(), uri };
  }

  it('shows the chosen image as the cover while offline', async () => {
    const { platform, result } = await renderOfflineHook(useBookCover);
    const image = platform.files.createFile('IMG_1.png', 'image/png', 'pixels');
    platform.documentPicker.pickFile.mockResolvedValue(image);

    await act(() => result.current.pickCover(book));

    await waitFor(() => expect(result.current.uri).toMatch(/cover\.jpg$/));
  });

  it.each([
    ['a GIF', { mimeType: 'image/gif' }],
    ['an image over 10 MB', { sizeBytes: 10 * 1024 * 1024 + 1 }],
  ])('rejects %s', async (_description, overrides) => {
    const { device, platform, result } = await renderOfflineHook(useBookCover);
    const image = platform.files.createFile('IMG_1.png', 'image/png', 'pixels');
    platform.documentPicker.pickFile.mockResolvedValue({ ...image, ...overrides });

    await act(() => result.current.pickCover(book));

    expect(platform.haptics.trigger).toHaveBeenCalledWith('error');
    expect(device.findRecord('books', book.id)?.coverMediaId).toBeNull();
  });
});

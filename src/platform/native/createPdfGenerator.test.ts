import { Platform } from 'react-native';
import { generatePDF } from 'react-native-html-to-pdf';

import { clearFileSystem, writeCacheFile } from '../../../test/nativeModules/fakeFileSystem';
import { createPdfGenerator } from './createPdfGenerator';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/nativeModules/fakeFileSystem'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));

const request = { html: '<p>Tag</p>', fileName: '4B.pdf', pageWidthMm: 210, pageHeightMm: 297 };

beforeEach(() => {
  jest.useFakeTimers();
  jest
    .mocked(generatePDF)
    .mockReset()
    .mockImplementation(async () => ({ filePath: writeCacheFile('PDF_123.pdf') }));
});

afterEach(clearFileSystem);

it.each([
  ['ios', 210, 297, 595.28, 841.89],
  ['android', 210, 297, 596, 842],
  ['android', 215.9, 279.4, 612, 792],
] as const)(
  'on %s converts %d × %d mm to %d × %d points',
  async (os, pageWidthMm, pageHeightMm, width, height) => {
    jest.replaceProperty(Platform, 'OS', os);

    await createPdfGenerator().generatePdf({ ...request, pageWidthMm, pageHeightMm });

    expect(generatePDF).toHaveBeenCalledWith(expect.objectContaining({ width, height }));
  },
);

it('gives the file the requested name', async () => {
  const file = await createPdfGenerator().generatePdf(request);

  expect(file.uri).toMatch(/\/4B\.pdf$/);
});

it('starts no conversion while another is running', async () => {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
  const generator = createPdfGenerator();

  void generator.generatePdf(request);
  void generator.generatePdf(request);
  await jest.advanceTimersByTimeAsync(1_000);

  expect(generatePDF).toHaveBeenCalledTimes(1);
  jest.clearAllTimers();
});

it('continues with the next conversion after a timeout', async () => {
  jest.mocked(generatePDF).mockReturnValueOnce(new Promise(() => {}));
  const generator = createPdfGenerator();

  const results = Promise.allSettled([
    generator.generatePdf(request),
    generator.generatePdf(request),
  ]);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

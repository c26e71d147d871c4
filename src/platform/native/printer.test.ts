import { Platform } from 'react-native';
import RNPrint from 'react-native-print';

import { clearFileSystem } from '../../../test/nativeModules/fakeFileSystem';
import { printer } from './printer';

jest.mock('@dr.pogodin/react-native-fs', () =>
  jest.requireActual('../../../test/nativeModules/fakeFileSystem'),
);
// The package has only a default export, although its types declare named ones.
jest.mock('react-native-print', () => ({ __esModule: true, default: { print: jest.fn() } }));

const file = {
  uri: 'file:///cache/4B%20tags.pdf',
  name: '4B tags.pdf',
  mimeType: 'application/pdf',
  sizeBytes: 1,
};

afterAll(clearFileSystem);

it.each([
  ['ios', '4B tags.pdf', 'printed'],
  ['ios', null, 'cancelled'],
  ['android', '4B tags.pdf', 'unknown'],
] as const)('on %s maps the result %p to %p', async (os, result, expectedOutcome) => {
  jest.replaceProperty(Platform, 'OS', os);
  jest.mocked(RNPrint.print).mockResolvedValue(result);

  expect(await printer.printPdf(file, { isLandscape: false })).toBe(expectedOutcome);
});

it('passes a decoded path and the orientation', async () => {
  await printer.printPdf(file, { isLandscape: false });

  expect(RNPrint.print).toHaveBeenLastCalledWith(
    expect.objectContaining({ filePath: '/cache/4B tags.pdf', isLandscape: false }),
  );
});

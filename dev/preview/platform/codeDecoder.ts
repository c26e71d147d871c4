import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import wasmUrl from 'zxing-wasm/reader/zxing_reader.wasm?url';

/** Fetches the packaged decoder in advance, so that scanning also works offline. */
export async function loadCodeDecoder(): Promise<void> {
  const response = await fetch(wasmUrl);
  prepareZXingModule({ overrides: { wasmBinary: await response.arrayBuffer() } });
}

export async function decodeCodes(image: Blob | ImageData): Promise<string[]> {
  const results = await readBarcodes(image, {
    formats: ['EAN13', 'UPCA', 'UPCE', 'QRCode', 'Code128'],
  });
  return results.filter(result => result.isValid).map(result => result.text);
}

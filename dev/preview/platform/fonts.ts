import iconFontUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const TEXT_FONT_URLS = import.meta.glob<string>('../../../src/assets/fonts/*.ttf', {
  eager: true,
  import: 'default',
  query: '?url',
});

const fontBlobs = new Map<string, Blob>();

async function loadFont(fontName: string, url: string): Promise<void> {
  const blob = await (await fetch(url)).blob();
  fontBlobs.set(fontName, blob);
  document.fonts.add(await new FontFace(fontName, await blob.arrayBuffer()).load());
}

/** Registers each font under its file name, as the phones do, and keeps it for offline use. */
export async function loadFonts(): Promise<void> {
  await Promise.all([
    loadFont('Ionicons', iconFontUrl),
    ...Object.entries(TEXT_FONT_URLS).map(([path, url]) =>
      loadFont(path.replace(/^.*\/|\.ttf$/g, ''), url),
    ),
  ]);
}

export async function readFontAsBase64(fontName: string): Promise<string> {
  const blob = fontBlobs.get(fontName);
  if (!blob) {
    throw new Error(`fontName must name a file in src/assets/fonts, got "${fontName}"`);
  }
  const bytes = new Uint8Array(await blob.arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
}

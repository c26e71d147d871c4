import { crc32, deflateSync } from 'node:zlib';

type Rgb = [red: number, green: number, blue: number];

const WIDTH_PX = 320;
const HEIGHT_PX = 480;
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const BIT_DEPTH = 8;
const COLOUR_TYPE_RGB = 2;
const FILTER_NONE = 0;

function convertHslToRgb(hue: number, saturation: number, lightness: number): Rgb {
  const chroma = saturation * Math.min(lightness, 1 - lightness);
  function getChannel(offset: number): number {
    const sector = (offset + hue / 30) % 12;
    const level = Math.max(-1, Math.min(sector - 3, 9 - sector, 1));
    return Math.round(255 * (lightness - chroma * level));
  }
  return [getChannel(0), getChannel(8), getChannel(4)];
}

/** A sun over three hills, in hues and positions that depend on `seed`. */
function getPixel(x: number, y: number, seed: number): Rgb {
  const hue = (seed * 47) % 360;
  const hillIndex = [0, 1, 2].findIndex(
    index => y > 410 - index * 62 + 26 * Math.sin(x / (70 + index * 15) + seed + index * 2),
  );
  if (hillIndex >= 0) {
    return convertHslToRgb(hue + 150, 0.5, 0.2 + hillIndex * 0.12);
  }
  const isSun = Math.hypot(x - (90 + ((seed * 53) % 140)), y - 150) < 58;
  return isSun ? [255, 244, 205] : convertHslToRgb(hue + y / 10, 0.7, 0.5 + y / 1200);
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  const chunk = Buffer.concat([Buffer.alloc(4), body, Buffer.alloc(4)]);
  chunk.writeUInt32BE(data.length);
  chunk.writeUInt32BE(crc32(body), chunk.length - 4);
  return chunk;
}

export function drawCoverPng(seed: number): Buffer {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(WIDTH_PX, 0);
  header.writeUInt32BE(HEIGHT_PX, 4);
  header.set([BIT_DEPTH, COLOUR_TYPE_RGB], 8);
  const rows = Array.from({ length: HEIGHT_PX }, (_row, y) => {
    const pixels = Array.from({ length: WIDTH_PX }, (_pixel, x) => getPixel(x, y, seed));
    return Buffer.from([FILTER_NONE, ...pixels.flat()]);
  });
  return Buffer.concat([
    PNG_SIGNATURE,
    encodeChunk('IHDR', header),
    encodeChunk('IDAT', deflateSync(Buffer.concat(rows))),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}

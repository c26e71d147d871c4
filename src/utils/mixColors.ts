const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(hexColor: string, offset: number): number {
  return parseInt(hexColor.slice(offset, offset + 2), 16);
}

/** Mixes two `#RRGGBB` colours. `weight` is the share of `color`, from 0 to 1. */
export function mixColors(color: string, baseColor: string, weight: number): string {
  const channels = CHANNEL_OFFSETS.map(offset =>
    Math.round(readChannel(color, offset) * weight + readChannel(baseColor, offset) * (1 - weight)),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}

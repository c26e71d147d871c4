/** A misread rarely repeats, so a code counts once it has been in this many frames. */
export const CONFIRMATION_FRAME_COUNT = 3;

/** A code that has been out of view for this long is scanned anew, as the next copy. */
const ABSENCE_MS = 1500;

export type FrameFilter = (value: string, timeMs: number) => boolean;

/** Creates a filter that is true for one frame of each appearance of a code. */
export function createFrameFilter(): FrameFilter {
  const appearances = new Map<string, { frameCount: number; lastSeenMs: number }>();

  return (value, timeMs) => {
    for (const [seenValue, { lastSeenMs }] of appearances) {
      if (timeMs - lastSeenMs > ABSENCE_MS) {
        appearances.delete(seenValue);
      }
    }
    const frameCount = (appearances.get(value)?.frameCount ?? 0) + 1;
    appearances.set(value, { frameCount, lastSeenMs: timeMs });
    return frameCount === CONFIRMATION_FRAME_COUNT;
  };
}

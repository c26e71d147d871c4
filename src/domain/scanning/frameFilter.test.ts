import { createFrameFilter } from './frameFilter';

const FRAME_MS = 33;

/** Returns the scans that `frames` produce. A null frame has no code. */
function filterFrames(frames: (string | null)[]) {
  const isScan = createFrameFilter();
  return frames.filter((value, index) => value !== null && isScan(value, index * FRAME_MS));
}

const repeatFrame = (value: string | null, count: number) => Array(count).fill(value);

it('ignores a misread in one of 30 frames', () => {
  expect(filterFrames([...repeatFrame('A', 14), 'B', ...repeatFrame('A', 15)])).toEqual(['A']);
});

it('scans a code once however long it stays in view', () => {
  expect(filterFrames(repeatFrame('A', 600))).toEqual(['A']);
});

it('does not scan again after a brief loss of focus', () => {
  const frames = [...repeatFrame('A', 5), ...repeatFrame(null, 20), ...repeatFrame('A', 5)];

  expect(filterFrames(frames)).toEqual(['A']);
});

it('scans the next copy after the code has left the view', () => {
  const frames = [...repeatFrame('A', 5), ...repeatFrame(null, 60), ...repeatFrame('A', 5)];

  expect(filterFrames(frames)).toEqual(['A', 'A']);
});

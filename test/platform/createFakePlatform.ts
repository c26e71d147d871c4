import type { Platform } from '../../src/platform/Platform';
import { createFakeServices } from './createFakeServices';
import { FakeCamera } from './FakeCamera';
import { FakeDateTimePicker, FakeRichTextEditor } from './fakeInputs';

export function createFakePlatform() {
  return {
    ...createFakeServices(),
    camera: new FakeCamera(),
    DateTimePicker: FakeDateTimePicker,
    RichTextEditor: FakeRichTextEditor,
  } satisfies Platform;
}

export type FakePlatform = ReturnType<typeof createFakePlatform>;

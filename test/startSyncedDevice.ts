import { type FakeSchoolContext, type FakeSchoolOptions, startFakeSchool } from './startFakeSchool';
import { TestDevice } from './TestDevice';

/** Starts the fake API and a store, without React, that is signed in and has pulled `records`. */
export async function startSyncedDevice(
  options?: FakeSchoolOptions,
): Promise<FakeSchoolContext & { device: TestDevice }> {
  const context = await startFakeSchool(options);
  const device = await TestDevice.start(context.api.url);
  await device.signIn(context.user);
  return { ...context, device };
}

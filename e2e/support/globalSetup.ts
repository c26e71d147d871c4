import { seedSchoolOnce } from '../../dev/seed';
import { getDevelopmentPorts } from '../../dev/stack/developmentPorts';
import { buildLocalUrl } from '../../dev/stack/ports';
import { startTestStack, type TestStack } from '../../dev/stack/startTestStack';

function describeDevelopmentStack(): TestStack {
  const { api, preview } = getDevelopmentPorts();
  return {
    apiUrl: buildLocalUrl(api),
    previewUrl: buildLocalUrl(preview),
    // It belongs to `npm run dev`, and keeps running.
    stop: async () => undefined,
  };
}

/** Playwright calls the returned function after the last test. */
export default async function setUpStack(): Promise<() => Promise<void>> {
  const stack =
    process.env.E2E_REUSE_DEV_STACK === 'true'
      ? describeDevelopmentStack()
      : await startTestStack({ name: 'playwright', hasPreview: true });
  process.env.TEST_API_URL = stack.apiUrl;
  process.env.TEST_PREVIEW_URL = stack.previewUrl;
  try {
    await seedSchoolOnce(stack.apiUrl);
  } catch (error) {
    await stack.stop();
    throw error;
  }
  return stack.stop;
}

import { startTestStack, type TestStack } from '../../dev/stack/startTestStack';

declare global {
  /** Jest's way to pass a value from the global set-up to the global teardown. */
  var integrationStack: TestStack | undefined;
}

export default async function setUpStack(): Promise<void> {
  globalThis.integrationStack = await startTestStack({ name: 'integration' });
  process.env.TEST_API_URL = globalThis.integrationStack.apiUrl;
}

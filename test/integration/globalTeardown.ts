export default async function tearDownStack(): Promise<void> {
  await globalThis.integrationStack?.stop();
}

type UrlVariable = 'TEST_API_URL' | 'TEST_PREVIEW_URL';

/** Reads an address that the global set-up of Jest or Playwright has put in the environment. */
export function getTestUrl(variable: UrlVariable): string {
  const url = process.env[variable];
  if (!url) {
    throw new Error(`${variable} is not set, so the global set-up has not started the server`);
  }
  return url;
}

const DEBUG_API_PORT = 8000;

/** Returns the API's address on the host of `metroUrl`, which is any address that Metro serves. */
export function getDebugApiUrl(metroUrl: string): string {
  const host = /^https?:\/\/(\[[^\]]+\]|[^:/]+)/.exec(metroUrl)?.[1];
  if (host === undefined) {
    throw new Error(`A debug build must be loaded from Metro, got metroUrl "${metroUrl}"`);
  }
  return `http://${host}:${DEBUG_API_PORT}`;
}

/** Validates `apiUrl` from app.json and removes its trailing slashes. */
export function getReleaseApiUrl(apiUrl = ''): string {
  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error(`apiUrl in app.json must be an https:// address, got "${apiUrl}"`);
  }
  return apiUrl.replace(/\/+$/, '');
}

import { getDebugApiUrl, getReleaseApiUrl } from './apiUrl';

describe('getDebugApiUrl', () => {
  it.each([
    ['http://localhost:8081/assets/logo.svg?platform=android', 'http://localhost:8000'],
    ['http://10.0.2.2:8081/assets/logo.svg', 'http://10.0.2.2:8000'],
    ['http://[fd00::1]:8081/assets/logo.svg', 'http://[fd00::1]:8000'],
  ])('uses the host of %s', (metroUrl, expectedUrl) => {
    expect(getDebugApiUrl(metroUrl)).toBe(expectedUrl);
  });

  it('throws when the bundle was not loaded from Metro', () => {
    expect(() => getDebugApiUrl('file:///app/logo.svg')).toThrow('must be loaded from Metro');
  });
});

describe('getReleaseApiUrl', () => {
  it('removes the trailing slash', () => {
    expect(getReleaseApiUrl('https://school.example/api/')).toBe('https://school.example/api');
  });

  it.each([undefined, '', 'https://', 'http://school.example'])('rejects %p', apiUrl => {
    expect(() => getReleaseApiUrl(apiUrl)).toThrow('apiUrl in app.json must be an https://');
  });
});

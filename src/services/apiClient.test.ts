import { createServer } from 'node:http';
import { listenOnFreePort } from '../../dev/fakeApi/nodeHttp';
import { registerCleanUp } from '../../test/cleanUp';
import { startFakeSchool } from '../../test/startFakeSchool';
import { fetchAccount } from './accountRequests';
import { createApiClient } from './apiClient';
import { describeError } from './errorMessages';

/** Starts something other than the API, such as a gateway or a web filter. */
function startHtmlServer(status: number): Promise<string> {
  const server = createServer((_message, output) =>
    output.writeHead(status, { 'Content-Type': 'text/html' }).end('<h1>Blocked</h1>'),
  );
  registerCleanUp(() => server.close().closeAllConnections());
  return listenOnFreePort(server);
}

describe('createApiClient', () => {
  it('sends the token', async () => {
    const { api, user } = await startFakeSchool();
    const client = createApiClient(api.url);
    client.setToken(api.database.grantSession(user).token);

    expect(await fetchAccount(client)).toMatchObject({ userId: user.id });
  });

  it.each([
    { status: 200, code: 'network_error', isRetryable: true },
    { status: 403, code: 'network_error', isRetryable: true },
    { status: 413, code: 'too_large', isRetryable: false },
    { status: 502, code: 'service_unavailable', isRetryable: true },
  ])('reads an HTML page with status $status as $code', async ({ status, ...expected }) => {
    const client = createApiClient(await startHtmlServer(status));

    await expect(fetchAccount(client)).rejects.toMatchObject(expected);
  });

  it('reports that the server refused the current token', async () => {
    const { api } = await startFakeSchool();
    const onAccessLost = jest.fn();
    const client = createApiClient(api.url, onAccessLost);
    client.setToken('revoked');

    await expect(fetchAccount(client)).rejects.toMatchObject({ status: 401 });

    expect(onAccessLost).toHaveBeenCalledWith('session_expired');
  });

  it('does not report the refusal of a token that was replaced meanwhile', async () => {
    const { api } = await startFakeSchool();
    const onAccessLost = jest.fn();
    const client = createApiClient(api.url, onAccessLost);
    client.setToken('revoked');
    jest.spyOn(api.database, 'authenticateUser').mockImplementationOnce(token => {
      client.setToken('current');
      return api.database.authenticateUser(token);
    });

    await expect(fetchAccount(client)).rejects.toMatchObject({ status: 401 });

    expect(onAccessLost).not.toHaveBeenCalled();
  });
});

describe('describeError', () => {
  it('words a dropped connection for users', async () => {
    const { api } = await startFakeSchool();
    api.setOffline(true);

    const message = await fetchAccount(createApiClient(api.url)).catch(describeError);

    expect(message).toMatch(/Check your connection/);
  });

  it("does not show a programming error's message", () => {
    expect(describeError(new TypeError('x is undefined'))).toMatch(/^Something went wrong/);
  });
});

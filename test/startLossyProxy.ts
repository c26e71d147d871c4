import { createServer, request } from 'node:http';
import { listenOnFreePort } from '../dev/fakeApi/nodeHttp';
import { registerCleanUp } from './cleanUp';

export interface LossyProxy {
  url: string;
  droppedCount: number;
  /** Lets the server handle the next request that starts with `prefix`, and drops its response. */
  dropNextResponse(prefix: string): void;
}

/** Forwards HTTP, but not WebSockets, to the API at `targetUrl` until the test ends. */
export async function startLossyProxy(targetUrl: string): Promise<LossyProxy> {
  let dropPrefix: string | null = null;

  const server = createServer((message, output) => {
    const { method, url, headers } = message;
    const upstream = request(`${targetUrl}${url}`, { method, headers, agent: false }, response => {
      if (dropPrefix !== null && `${method} ${url}`.startsWith(dropPrefix)) {
        dropPrefix = null;
        proxy.droppedCount += 1;
        response.resume();
        output.destroy();
      } else {
        response.pipe(output.writeHead(response.statusCode ?? 502, response.headers));
      }
    });
    message.pipe(upstream).on('error', () => output.destroy());
  });
  server.on('upgrade', (_message, socket) => socket.destroy());
  registerCleanUp(() => server.close().closeAllConnections());

  const proxy: LossyProxy = {
    url: await listenOnFreePort(server),
    droppedCount: 0,
    dropNextResponse: prefix => {
      dropPrefix = prefix;
    },
  };
  return proxy;
}

import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';
import { WebSocketServer } from 'ws';
import { HttpError } from './errors';
import { FakeDatabase } from './FakeDatabase';
import { listenOnFreePort, readRequest, writeResponse } from './nodeHttp';
import { buildErrorResponse, dispatchRequest, type ReceivedRequest } from './router';
import { ROUTES } from './routes';
import { serveSocket } from './serveSocket';
import type { Schemas } from './types';

export type Refusal = { status: number; code: string } & Partial<Schemas['ErrorResponse']>;

interface Interceptor {
  prefix: string;
  /** Resolves with the response, or with undefined to let the route answer. */
  intercept(): Promise<Response | undefined>;
}

function hasPrefix({ method, path }: ReceivedRequest, prefix: string): boolean {
  return `${method} ${path}`.startsWith(prefix);
}

/**
 * The API in memory, served over HTTP and WebSocket on a loopback port. A `prefix` parameter
 * selects requests by the start of their method and path, such as `PUT /books`.
 */
export class FakeApi {
  url = '';
  readonly database = new FakeDatabase();
  private readonly requests: ReceivedRequest[] = [];
  private readonly interceptors = new Set<Interceptor>();
  private readonly abortController = new AbortController();
  private isOffline = false;
  private readonly server = createServer((message, output) => {
    this.buildResponse(message)
      .then(response => writeResponse(output, response))
      .catch(() => output.destroy());
  });
  private readonly socketServer = new WebSocketServer({ server: this.server, path: '/ws' });

  static async start(): Promise<FakeApi> {
    const api = new FakeApi();
    api.socketServer.on('connection', socket =>
      api.isOffline ? socket.terminate() : serveSocket(socket, api.database),
    );
    api.url = await listenOnFreePort(api.server);
    return api;
  }

  async stop(): Promise<void> {
    this.abortController.abort();
    this.closeSockets();
    this.socketServer.close();
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }

  /** Lists the requests that arrived while online, in order. */
  listRequests(prefix = ''): ReceivedRequest[] {
    return this.requests.filter(request => hasPrefix(request, prefix));
  }

  /** While offline, every request and socket fails with a network error. */
  setOffline(isOffline: boolean): void {
    this.isOffline = isOffline;
    if (isOffline) {
      this.closeSockets();
    }
  }

  closeSockets(): void {
    this.socketServer.clients.forEach(socket => socket.terminate());
  }

  /** Answers after `delayMs`, until the returned function is called. */
  delayRequests(prefix: string, delayMs: number): () => void {
    const { signal } = this.abortController;
    return this.addInterceptor({ prefix, intercept: () => delay(delayMs, undefined, { signal }) });
  }

  /** Leaves requests unanswered until the returned function is called. */
  holdRequests(prefix: string): () => void {
    const gate = new EventTarget();
    const released = once(gate, 'release').then(() => undefined);
    const removeInterceptor = this.addInterceptor({ prefix, intercept: () => released });
    return () => {
      removeInterceptor();
      gate.dispatchEvent(new Event('release'));
    };
  }

  /** Never answers the next request, like a dead connection. Resolves when it arrives. */
  stallNextRequest(prefix: string): Promise<void> {
    return new Promise(resolve => {
      const removeInterceptor = this.addInterceptor({
        prefix,
        intercept: () => {
          removeInterceptor();
          resolve();
          return new Promise(() => undefined);
        },
      });
    });
  }

  /** Refuses the next `count` requests, or all until the returned function is called. */
  refuseRequests(prefix: string, { status, ...body }: Refusal, count = Infinity): () => void {
    let remainingCount = count;
    const error = new HttpError(status, body.code, body);
    return this.addInterceptor({
      prefix,
      intercept: async () => (remainingCount-- > 0 ? buildErrorResponse(error) : undefined),
    });
  }

  private addInterceptor(interceptor: Interceptor): () => void {
    this.interceptors.add(interceptor);
    return () => void this.interceptors.delete(interceptor);
  }

  /** Rejects if the connection is to be dropped. */
  private async buildResponse(message: IncomingMessage): Promise<Response> {
    const request = await readRequest(message);
    if (this.isOffline) {
      throw new Error('The fake API is offline');
    }
    this.requests.push(request);
    for (const { prefix, intercept } of [...this.interceptors]) {
      const response = hasPrefix(request, prefix) && (await intercept());
      if (response) {
        return response;
      }
    }
    return dispatchRequest(ROUTES, this.database, request);
  }
}

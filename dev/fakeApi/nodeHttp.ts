import { once } from 'node:events';
import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import type { ReceivedRequest } from './router';

const LOOPBACK_HOST = '127.0.0.1';

/** Listens on a free loopback port and resolves with the server's address. */
export async function listenOnFreePort(server: Server): Promise<string> {
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const address = server.address();
  if (!address || typeof address === 'string') {
    throw new Error(`server.address() must return a TCP address, got ${address}`);
  }
  return `http://${LOOPBACK_HOST}:${address.port}`;
}

async function readBody(message: IncomingMessage): Promise<unknown> {
  const content = await buffer(message);
  const contentType = message.headers['content-type'] ?? '';
  if (contentType.startsWith('multipart/')) {
    const headers = { 'Content-Type': contentType };
    return new Response(new Uint8Array(content), { headers }).formData();
  }
  return content.length > 0 ? JSON.parse(content.toString()) : undefined;
}

export async function readRequest(message: IncomingMessage): Promise<ReceivedRequest> {
  const url = new URL(message.url ?? '/', `http://${LOOPBACK_HOST}`);
  return {
    method: message.method ?? 'GET',
    path: url.pathname,
    query: url.searchParams,
    token: message.headers.authorization?.replace('Bearer ', '') ?? '',
    body: await readBody(message),
  };
}

export async function writeResponse(output: ServerResponse, response: Response): Promise<void> {
  const content = Buffer.from(await response.arrayBuffer());
  output.writeHead(response.status, Object.fromEntries(response.headers)).end(content);
}

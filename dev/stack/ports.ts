import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { promisify } from 'node:util';

/** Binds `port`, releases it and returns its number. For 0, the system chooses a free port. */
export async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening');
  const address = server.address();
  await promisify(server.close.bind(server))();
  return typeof address === 'object' && address ? address.port : port;
}

export async function isPortListening(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  const isConnected = await once(socket, 'connect').then(
    () => true,
    () => false,
  );
  socket.destroy();
  return isConnected;
}

export function buildLocalUrl(port: number): string {
  return `http://127.0.0.1:${port}`;
}

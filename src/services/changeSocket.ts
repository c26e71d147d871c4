import type { ApiClient } from './apiClient';

interface ChangeSocketOptions {
  /** The server sends an event at once if the school is past this revision. */
  revision: number;
  onChange(revision: number): void;
  onClose(wasOpen: boolean): void;
}

/** Listens for `record.changed` events. Returns a function that closes the socket. */
export function openChangeSocket(api: ApiClient, options: ChangeSocketOptions): () => void {
  const socket = new WebSocket(`${api.baseUrl.replace(/^http/, 'ws')}/ws`);
  let wasOpen = false;

  socket.onopen = () => {
    wasOpen = true;
    // The token is a message, not a query parameter, so that it stays out of access logs.
    socket.send(JSON.stringify({ token: api.getToken(), revision: options.revision }));
  };
  socket.onmessage = message => {
    const event: { revision: number } = JSON.parse(String(message.data));
    options.onChange(event.revision);
  };
  // Every error is followed by a close event, which reports it.
  socket.onerror = () => undefined;
  socket.onclose = () => options.onClose(wasOpen);

  return () => {
    socket.onclose = null;
    socket.close();
  };
}

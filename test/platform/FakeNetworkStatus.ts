import type { NetworkStatus } from '../../src/platform/NetworkStatus';

/** Only reports a state. To make requests fail too, switch the API offline as well. */
export class FakeNetworkStatus implements NetworkStatus {
  private isConnected = true;
  private readonly listeners = new Set<(isConnected: boolean) => void>();

  subscribe(listener: (isConnected: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isConnected);
    return () => void this.listeners.delete(listener);
  }

  setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.listeners.forEach(listener => listener(isConnected));
  }
}

export interface NetworkStatus {
  /** Calls `listener` with the current state and on each change. Returns an unsubscriber. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

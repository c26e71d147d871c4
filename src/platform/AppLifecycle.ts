export interface AppLifecycle {
  hideSplashScreen(): void;
  /** Calls `listener` each time the app returns to the foreground. Returns an unsubscriber. */
  subscribeToForeground(listener: () => void): () => void;
}

import type { AppLifecycle } from '../../src/platform/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  isSplashScreenVisible = true;
  private readonly listeners = new Set<() => void>();

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  subscribeToForeground(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  enterForeground(): void {
    this.listeners.forEach(listener => listener());
  }
}

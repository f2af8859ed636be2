import type { Connectivity } from '../../src/services/Services';

export class FakeConnectivity implements Connectivity {
  isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  async checkIsOnline(): Promise<boolean> {
    return this.isOnline;
  }

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setIsOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

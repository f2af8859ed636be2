import type { WakeLock } from '../../src/services/Services';

export class FakeWakeLock implements WakeLock {
  isHeld = false;

  acquire(): void {
    this.isHeld = true;
  }

  release(): void {
    this.isHeld = false;
  }
}

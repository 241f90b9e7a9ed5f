import type { KeepAwake } from '../../src/services/KeepAwake';

export class FakeKeepAwake implements KeepAwake {
  readonly activeReasons = new Set<string>();

  keepScreenOn(reason: string) {
    this.activeReasons.add(reason);
    return () => this.activeReasons.delete(reason);
  }
}

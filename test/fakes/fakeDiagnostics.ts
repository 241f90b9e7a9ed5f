import type {
  DiagnosticEvent,
  Diagnostics,
} from '../../src/services/Diagnostics';

export class FakeDiagnostics implements Diagnostics {
  events: DiagnosticEvent[] = [];
  hasEndpoint = false;
  isEnabled = true;
  flushCount = 0;

  record(event: DiagnosticEvent) {
    if (this.isEnabled) {
      this.events.push(event);
    }
  }

  async flush() {
    this.flushCount += 1;
  }

  async clearQueue() {
    this.events = [];
  }

  async setEnabled(isEnabled: boolean) {
    this.isEnabled = isEnabled;
    if (!isEnabled) {
      await this.clearQueue();
    }
  }
}

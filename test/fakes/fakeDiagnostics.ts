import type {
  DiagnosticEvent,
  Diagnostics,
} from '../../src/services/Diagnostics';

export class FakeDiagnostics implements Diagnostics {
  events: DiagnosticEvent[] = [];

  record(event: DiagnosticEvent) {
    this.events.push(event);
  }

  async flush() {}
}

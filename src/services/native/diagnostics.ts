import type { DiagnosticEvent, Diagnostics } from '../Diagnostics';

export function createDiagnostics(): Diagnostics {
  const events: DiagnosticEvent[] = [];
  return { record: event => events.push(event), flush: async () => {} };
}

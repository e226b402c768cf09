import type { FormattedLog } from '@logbook/domain';
import type { LogFormatter } from '../../src/adapters/log-formatter';

export class FakeLogFormatter implements LogFormatter {
  isFailing = false;
  result: FormattedLog = {
    formalText: 'Prebehla betonáž v objeme 3 m³. Rýpadlo pracovalo do poludnia.',
    materials: [{ name: 'Betón', qty: 3, unit: 'm³', direction: 'used' }],
    machines: ['Rýpadlo'],
  };
  readonly transcripts: string[] = [];

  formatTranscript(transcript: string): Promise<FormattedLog> {
    this.transcripts.push(transcript);
    return this.isFailing ? Promise.reject(new Error(`cannot format "${transcript}"`)) : Promise.resolve(this.result);
  }
}

import type {
  AlertPermission,
  PhaseNotifier,
} from '../../src/ports/PhaseNotifier';

export class RecordingNotifier implements PhaseNotifier {
  readonly calls: {
    call: 'schedule' | 'cancel';
    id: string;
    fireAt?: number;
    text?: string;
  }[] = [];
  /** What the user will say when asked. */
  answer: AlertPermission = 'granted';
  private asked = false;

  async schedule(id: string, fireAt: number, text: string) {
    this.asked = true;
    if (this.answer === 'denied') {
      return 'denied' as const;
    }
    this.calls.push({ call: 'schedule', id, fireAt, text });
    return 'scheduled' as const;
  }

  async cancel(id: string) {
    this.calls.push({ call: 'cancel', id });
  }

  async permission() {
    return this.asked ? this.answer : 'undecided';
  }

  /** When the alerts that were not replaced or cancelled go off. */
  fireTimes() {
    const latest = new Map(this.calls.map(call => [call.id, call]));
    return [...latest.values()].flatMap(({ fireAt }) =>
      fireAt ? [new Date(fireAt).toISOString()] : [],
    );
  }
}

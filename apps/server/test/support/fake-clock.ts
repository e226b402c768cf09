import { addMinutes, type Clock, type Instant } from '@logbook/domain';

export class FakeClock implements Clock {
  /** The default is Friday 8 January 2027, 20:00 in Bratislava. */
  constructor(private now: Instant = '2027-01-08T19:00:00.000Z') {}

  getNow(): Instant {
    return this.now;
  }

  setNow(now: Instant): void {
    this.now = new Date(now).toISOString();
  }

  advanceMinutes(minuteCount: number): void {
    this.now = addMinutes(this.now, minuteCount);
  }
}

import { addMilliseconds, type Clock } from '../../src/clock.js';

/** Follows `baseClock` at an offset that only `advance` and `reset` change. */
export class FakeClock implements Clock {
  private offsetMs = 0;

  constructor(private readonly baseClock: Clock) {}

  now(): Date {
    return addMilliseconds(this.baseClock.now(), this.offsetMs);
  }

  advance(milliseconds: number): void {
    this.offsetMs += milliseconds;
  }

  set(date: Date): void {
    this.advance(date.getTime() - this.now().getTime());
  }

  reset(): void {
    this.offsetMs = 0;
  }
}

/** The phone's creation time, clamped to the range from the epoch to `now`. */
export function clampObservedAt(observedAt: string | undefined, now: Date): Date {
  if (observedAt === undefined) return now;
  return new Date(Math.max(0, Math.min(Date.parse(observedAt), now.getTime())));
}

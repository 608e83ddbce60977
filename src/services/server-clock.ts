/** The `Date` header has a resolution of one second and arrives late, so less than this is noise. */
const MIN_CLOCK_SKEW_MS = 3000;

let clockSkewMs = 0;

export function updateClockSkew(dateHeader: unknown): void {
  if (typeof dateHeader !== 'string') return;
  const skewMs = Date.parse(dateHeader) - Date.now();
  clockSkewMs = Math.abs(skewMs) >= MIN_CLOCK_SKEW_MS ? skewMs : 0;
}

/** Epoch milliseconds on the server's clock. Compare API timestamps with this, not `Date.now()`. */
export function getServerTime(): number {
  return Date.now() + clockSkewMs;
}

/** Monday 1 March 2027, 10:00 in Taiwan. */
export const TEST_START = new Date('2027-03-01T10:00:00+08:00');

/** Stands still until moved, unless `ticking`. */
export function testClock({ start = TEST_START, ticking = false } = {}) {
  const real = () => (ticking ? Date.now() : 0);
  let offset = start - real();
  const now = () => new Date(real() + offset);
  return {
    now,
    set: (instant) => void (offset = new Date(instant) - real()),
    advance: (milliseconds) => void (offset += milliseconds),
  };
}

/** A clock that runs in real time from an adjustable offset. */
export function createMovableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advance(durationMs) {
      offsetMs += durationMs;
    },
    setTime(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
    reset() {
      offsetMs = 0;
    },
  };
}

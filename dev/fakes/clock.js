/** A clock that starts at the ISO 8601 instant `startIso` and runs at the rate of `deviceClock`. */
export function createFakeClock(startIso, deviceClock) {
  const offsetMs = Date.parse(startIso) - deviceClock.getNowMs();
  if (Number.isNaN(offsetMs)) throw new RangeError(`startIso must be ISO 8601, got ${startIso}`);
  return { ...deviceClock, getNowMs: () => deviceClock.getNowMs() + offsetMs };
}

export function createDeviceClock() {
  return {
    getNowMs: () => Date.now(),
    getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
}

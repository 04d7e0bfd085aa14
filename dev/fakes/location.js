const FAILURE_STATUSES = ['denied', 'blocked', 'timeout', 'unavailable'];

/** `outcome` is 'latitude,longitude' or one of FAILURE_STATUSES. */
export function createFakeLocation(outcome) {
  return {
    async requestPosition() {
      if (FAILURE_STATUSES.includes(outcome)) return { status: outcome };
      const [lat, lon] = outcome.split(',').map(Number);
      return { status: 'located', position: { lat, lon, elevationM: 0 } };
    },
  };
}

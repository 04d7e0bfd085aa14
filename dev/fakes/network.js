/** `state` is 'online' or 'offline'. */
export function createFakeNetwork(state) {
  return { isOffline: async () => state === 'offline' };
}

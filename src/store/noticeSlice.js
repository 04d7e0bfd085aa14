export function createNoticeSlice({ set, get }) {
  return {
    notice: null,
    noticeHostIds: [],

    /** `tone` is 'success' or 'warning'. */
    showNotice: (message, tone = 'success') => set({ notice: { message, tone } }),
    dismissNotice: () => set({ notice: null }),

    /** Makes `hostId` the topmost notice banner. Returns the function that unregisters it. */
    registerNoticeHost(hostId) {
      set({ noticeHostIds: [...get().noticeHostIds, hostId] });
      return () => set({ noticeHostIds: get().noticeHostIds.filter((id) => id !== hostId) });
    },
  };
}

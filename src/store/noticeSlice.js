export function createNoticeSlice({ set, get }) {
  return {
    notice: null,
    noticeHostIds: [],
    /** The measured height of the last banner, in points. */
    noticeHeight: 0,

    /** `tone` is 'success' or 'warning'. */
    showNotice: (message, tone = 'success') => set({ notice: { message, tone } }),
    dismissNotice: () => set({ notice: null }),
    setNoticeHeight: (noticeHeight) => set({ noticeHeight }),

    /** Makes `hostId` the topmost notice banner. Returns the function that unregisters it. */
    registerNoticeHost(hostId) {
      set({ noticeHostIds: [...get().noticeHostIds, hostId] });
      return () => set({ noticeHostIds: get().noticeHostIds.filter((id) => id !== hostId) });
    },
  };
}

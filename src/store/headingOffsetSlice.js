import { normalizeSignedDegrees } from '../astronomy';

/** Changes `settings.headingOffsetDeg`, Point mode's compass correction, within [-180, 180). */
export function createHeadingOffsetSlice({ set, get }) {
  return {
    /** Changes the offset without writing to storage, for each frame of a drag. */
    previewHeadingOffset(offsetDeg) {
      set({ settings: { ...get().settings, headingOffsetDeg: normalizeSignedDegrees(offsetDeg) } });
    },

    /** A user who has corrected the compass no longer needs the hint. */
    saveHeadingOffset(offsetDeg) {
      const headingOffsetDeg = normalizeSignedDegrees(offsetDeg);
      return get().updateSettings({ headingOffsetDeg, hasSeenDriftHint: true });
    },
  };
}

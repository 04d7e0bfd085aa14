import * as v from 'valibot';

const RECORD_NAME = 'flashcardProgress';
const PROGRESS_SCHEMA = v.object({ knownIds: v.array(v.string()) });

export function createFlashcardSlice({ set, get, records }) {
  return {
    /** The constellations whose first answer was correct in the latest quiz that included them. */
    knownConstellationIds: records.read(RECORD_NAME, PROGRESS_SCHEMA)?.knownIds ?? [],

    setConstellationKnown(constellationId, isKnown) {
      const otherIds = get().knownConstellationIds.filter((id) => id !== constellationId);
      const knownIds = isKnown ? [...otherIds, constellationId] : otherIds;
      set({ knownConstellationIds: knownIds });
      return records.write(RECORD_NAME, { knownIds });
    },
  };
}

import { createStore } from 'zustand/vanilla';

import { i18n } from '../localization/i18n';
import { createEntitlementSlice } from './entitlementSlice';
import { createEphemerisSlice } from './ephemerisSlice';
import { createFlashcardSlice } from './flashcardSlice';
import { createHeadingOffsetSlice } from './headingOffsetSlice';
import { createLessonProgressSlice } from './lessonProgressSlice';
import { createNoticeSlice } from './noticeSlice';
import { createPurchaseSlice } from './purchaseSlice';
import { openRecordRepository } from './recordRepository';
import { createSavedViewSlice } from './savedViewSlice';
import { createSettingsSlice } from './settingsSlice';
import { createSkyViewSlice } from './skyViewSlice';
import { createTimeSlice } from './timeSlice';
import { createUserConstellationSlice } from './userConstellationSlice';

const SLICE_FACTORIES = [
  createNoticeSlice,
  createSettingsSlice,
  createHeadingOffsetSlice,
  createEntitlementSlice,
  createPurchaseSlice,
  createEphemerisSlice,
  createTimeSlice,
  createSkyViewSlice,
  createLessonProgressSlice,
  createFlashcardSlice,
  createSavedViewSlice,
  createUserConstellationSlice,
];

/** Resolves to the app's store, filled from `services.storage`. */
export async function createAppStore(services) {
  const showWarning = (key) => store.getState().showNotice(i18n.t(key), 'warning');
  const records = await openRecordRepository(services.storage, () =>
    showWarning('storage.writeFailed'),
  );
  const store = createStore((set, get) => {
    const context = { set, get, services, records };
    return Object.assign({}, ...SLICE_FACTORIES.map((createSlice) => createSlice(context)));
  });

  store.getState().resetSkyView();
  if (records.hasUnreadableRecords()) showWarning('storage.readFailed');
  return store;
}

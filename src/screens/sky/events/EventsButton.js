import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { useAppStoreApi } from '../../../store/StoreContext';
import { EventsSheet } from './EventsSheet';
import { getMarkerContext } from './markerGroups';
import { useMarkerRefresh } from './useMarkerRefresh';

export function EventsButton() {
  const { t } = useTranslation('events');
  const store = useAppStoreApi();
  const [sheetContext, setSheetContext] = useState(null);
  const [event, setEvent] = useState('rise');
  useMarkerRefresh();

  // Playback stops so that the sheet's year stays the sky's year.
  function openSheet() {
    store.getState().pausePlayback();
    setSheetContext(getMarkerContext(store.getState()));
  }

  return (
    <>
      <IconButton icon="sunny-outline" label={t('title')} onPress={openSheet} />
      {sheetContext && (
        <EventsSheet
          context={sheetContext}
          event={event}
          onEventChange={setEvent}
          onClose={() => setSheetContext(null)}
        />
      )}
    </>
  );
}

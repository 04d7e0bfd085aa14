import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { useAppStoreApi } from '../../../store/StoreContext';
import { formatBearing } from '../../../utils/formatDirection';
import { EventsSheet } from './EventsSheet';
import { getMarkerContext } from './markerGroups';
import { useMarkerRefresh } from './useMarkerRefresh';

/** With `isPointing`, the sensors hold the camera, so a notice says which way to face instead. */
export function EventsButton({ isPointing }) {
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

  function handleAim(azimuthDeg) {
    setSheetContext(null);
    if (!isPointing) return;
    const bearing = formatBearing(azimuthDeg);
    store.getState().showNotice(t('notices.pointMode', { bearing }), 'warning');
  }

  return (
    <>
      <IconButton icon="sunny-outline" label={t('title')} onPress={openSheet} />
      {sheetContext && (
        <EventsSheet
          context={sheetContext}
          event={event}
          onEventChange={setEvent}
          onAim={handleAim}
          onClose={() => setSheetContext(null)}
        />
      )}
    </>
  );
}

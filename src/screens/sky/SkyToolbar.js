import { StyleSheet, View } from 'react-native';

import { BackButton } from '../../components/BackButton';
import { SearchButton } from '../../components/SearchButton';
import { useAppStore } from '../../store/StoreContext';
import { SaveViewButton } from '../savedViews/SaveViewButton';
import { DaylightButton } from './DaylightButton';
import { EventsButton } from './events/EventsButton';
import { LayersButton } from './LayersButton';
import { PlaceButton } from './PlaceButton';
import { CorrectionButtons, PointButton } from './point/PointButtons';
import { RealSkyButton } from './point/RealSkyButton';
import { ReturnHomeButton } from './ReturnHomeButton';

// The notice banner starts this far above the first row.
const NOTICE_OVERHANG = 4;

/** The rows of buttons at the top of the sky. A notice covers the first and displaces the others. */
export function SkyToolbar({ controller, pointMode, hasBackButton }) {
  const noticeHeight = useAppStore((state) => (state.notice ? state.noticeHeight : 0));
  return (
    <>
      <View style={[styles.row, { minHeight: Math.max(noticeHeight - NOTICE_OVERHANG, 0) }]}>
        {hasBackButton ? <BackButton /> : <PlaceButton />}
        <View style={[styles.row, styles.trailing]}>
          <PointButton pointMode={pointMode} />
          <EventsButton isPointing={pointMode.isActive} />
          <LayersButton />
          <SaveViewButton controller={controller} />
        </View>
      </View>
      <View style={styles.row}>
        {hasBackButton ? <PlaceButton /> : <DaylightButton />}
        {!pointMode.isActive && <ReturnHomeButton />}
        <View style={[styles.row, styles.trailing]}>
          {pointMode.isActive && <CorrectionButtons pointMode={pointMode} />}
          <SearchButton origin={pointMode.isActive ? 'point' : 'sky'} />
        </View>
      </View>
      {pointMode.isActive && <RealSkyButton />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 6, pointerEvents: 'box-none' },
  trailing: { marginLeft: 'auto' },
});

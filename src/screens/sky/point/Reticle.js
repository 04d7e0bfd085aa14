import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PillButton } from '../../../components/PillButton';
import { getSkyObject } from '../../../content/skyObjects';
import { CENTER_RADIUS_PT } from '../../../scene/picking';
import { useFrameValue } from '../../../scene/useFrameValue';
import { useAppStore } from '../../../store/StoreContext';
import { GroundHint } from './GroundHint';
import { GuideArrow } from './GuideArrow';
import { findNameTop, listReticleRectangles } from './reticleLayout';
import { ReticleRing } from './ReticleRing';
import { useReticleObjectId } from './useReticleObjectId';

const LAYOUT_INTERVAL_MS = 100;

/** Point mode's ring, name and arrow, over the centre of the sky. It keeps the screen awake. */
export function Reticle({ controller }) {
  const { t } = useTranslation('point');
  const selectedObjectId = useAppStore((state) => state.selectedObjectId);
  const selectObject = useAppStore((state) => state.selectObject);
  const objectId = useReticleObjectId(controller);
  const name = objectId && getSkyObject(objectId).name;
  const nameTop = useFrameValue(controller, findNameTop, LAYOUT_INTERVAL_MS);
  const hasName = nameTop !== null && objectId !== null && objectId !== selectedObjectId;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The ring takes no touches itself, so that a drag or a pinch can start inside it.
  useEffect(() => {
    controller.setTapPicker(({ view }, { x, y }) =>
      Math.hypot(x - view.width / 2, y - view.height / 2) <= CENTER_RADIUS_PT ? objectId : null,
    );
    return () => controller.setTapPicker(null);
  }, [controller, objectId]);

  // Without an `objectId` nothing is reserved, so labels do not change sides while the phone turns.
  useEffect(() => {
    if (objectId === null) return undefined;
    const { view } = controller.getFrame();
    controller.setCoveredRectangles(listReticleRectangles(view, hasName ? nameTop : null));
    return () => controller.setCoveredRectangles([]);
  }, [controller, objectId, hasName, nameTop]);

  const isOnTarget = selectedObjectId ? objectId === selectedObjectId : objectId !== null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ReticleRing isHighlighted={isOnTarget} />
      {selectedObjectId && <GuideArrow controller={controller} objectId={selectedObjectId} />}
      <View style={[styles.name, { top: nameTop }]}>
        {!selectedObjectId && nameTop !== null && <GroundHint controller={controller} />}
        {hasName && (
          <PillButton
            aria-label={t('showDetails', { name })}
            onPress={() => selectObject(objectId)}
          >
            <AppText variant="subtitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {name}
            </AppText>
            <Icon name="information-circle-outline" size={18} color="accentText" />
          </PillButton>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  name: { position: 'absolute', pointerEvents: 'box-none' },
});

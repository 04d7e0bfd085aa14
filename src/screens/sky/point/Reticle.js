import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PillButton } from '../../../components/PillButton';
import { getSkyObject } from '../../../content/skyObjects';
import { CENTER_RADIUS_PT } from '../../../scene/picking';
import { useAppStore } from '../../../store/StoreContext';
import { ARROW_ORBIT_RADIUS, GuideArrow } from './GuideArrow';
import { ReticleRing } from './ReticleRing';
import { useReticleObjectId } from './useReticleObjectId';

/** Point mode's ring, name and arrow, over the centre of the sky. It keeps the screen awake. */
export function Reticle({ controller }) {
  const { t } = useTranslation('point');
  const selectedObjectId = useAppStore((state) => state.selectedObjectId);
  const selectObject = useAppStore((state) => state.selectObject);
  const objectId = useReticleObjectId(controller);
  const name = objectId && getSkyObject(objectId).name;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The ring takes no touches itself, so that a drag or a pinch can start inside it.
  useEffect(() => {
    controller.setTapPicker(({ view }, { x, y }) =>
      Math.hypot(x - view.width / 2, y - view.height / 2) <= CENTER_RADIUS_PT ? objectId : null,
    );
    return () => controller.setTapPicker(null);
  }, [controller, objectId]);

  const isOnTarget = selectedObjectId ? objectId === selectedObjectId : objectId !== null;
  const nameClearance = selectedObjectId ? ARROW_ORBIT_RADIUS : CENTER_RADIUS_PT + 10;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ReticleRing isHighlighted={isOnTarget} />
      {selectedObjectId && <GuideArrow controller={controller} objectId={selectedObjectId} />}
      {name && objectId !== selectedObjectId && (
        <View style={[styles.name, { paddingTop: nameClearance }]}>
          <PillButton
            aria-label={t('showDetails', { name })}
            onPress={() => selectObject(objectId)}
          >
            <AppText variant="subtitle">{name}</AppText>
            <Icon name="information-circle-outline" size={18} color="accentText" />
          </PillButton>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  name: { position: 'absolute', top: '50%', pointerEvents: 'box-none' },
});

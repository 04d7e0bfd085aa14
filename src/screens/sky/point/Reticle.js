import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PillButton } from '../../../components/PillButton';
import { TOUCH_TARGET_SIZE } from '../../../components/theme';
import { getSkyObject } from '../../../content/skyObjects';
import { createRectangle } from '../../../scene/labels/labelLayout';
import { CENTER_RADIUS_PT } from '../../../scene/picking';
import { useAppStore } from '../../../store/StoreContext';
import { GroundHint } from './GroundHint';
import { ARROW_ORBIT_RADIUS, GuideArrow } from './GuideArrow';
import { ReticleRing } from './ReticleRing';
import { useReticleObjectId } from './useReticleObjectId';

const NAME_AREA_WIDTH = 170;

/** Returns the areas of the ring and, unless `nameOffset` is null, of the name that far below it. */
function listReticleRectangles({ width, height }, nameOffset) {
  const ring = createRectangle(width / 2, height / 2, 2 * CENTER_RADIUS_PT, 2 * CENTER_RADIUS_PT);
  if (nameOffset === null) return [ring];
  const nameY = height / 2 + nameOffset + TOUCH_TARGET_SIZE / 2;
  return [ring, createRectangle(width / 2, nameY, NAME_AREA_WIDTH, TOUCH_TARGET_SIZE)];
}

/** Point mode's ring, name and arrow, over the centre of the sky. It keeps the screen awake. */
export function Reticle({ controller }) {
  const { t } = useTranslation('point');
  const selectedObjectId = useAppStore((state) => state.selectedObjectId);
  const selectObject = useAppStore((state) => state.selectObject);
  const objectId = useReticleObjectId(controller);
  const name = objectId && getSkyObject(objectId).name;
  const hasName = objectId !== null && objectId !== selectedObjectId;
  const nameOffset = selectedObjectId ? ARROW_ORBIT_RADIUS : CENTER_RADIUS_PT + 10;
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  // The ring takes no touches itself, so that a drag or a pinch can start inside it.
  useEffect(() => {
    controller.setTapPicker(({ view }, { x, y }) =>
      Math.hypot(x - view.width / 2, y - view.height / 2) <= CENTER_RADIUS_PT ? objectId : null,
    );
    return () => controller.setTapPicker(null);
  }, [controller, objectId]);

  // While the reticle sweeps, labels pass under it, which is calmer than making them jump aside.
  useEffect(() => {
    if (objectId === null) return undefined;
    const { view } = controller.getFrame();
    controller.setCoveredRectangles(listReticleRectangles(view, hasName ? nameOffset : null));
    return () => controller.setCoveredRectangles([]);
  }, [controller, objectId, hasName, nameOffset]);

  const isOnTarget = selectedObjectId ? objectId === selectedObjectId : objectId !== null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <ReticleRing isHighlighted={isOnTarget} />
      {selectedObjectId && <GuideArrow controller={controller} objectId={selectedObjectId} />}
      <View style={[styles.name, { paddingTop: nameOffset }]}>
        {!selectedObjectId && <GroundHint controller={controller} />}
        {hasName && (
          <PillButton
            aria-label={t('showDetails', { name })}
            onPress={() => selectObject(objectId)}
          >
            <AppText variant="subtitle">{name}</AppText>
            <Icon name="information-circle-outline" size={18} color="accentText" />
          </PillButton>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  name: { position: 'absolute', top: '50%', pointerEvents: 'box-none' },
});

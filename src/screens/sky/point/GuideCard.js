import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { getSkyObject } from '../../../content/skyObjects';
import { getApparentDirection } from '../../../scene/skyState';
import { useFrameValue } from '../../../scene/useFrameValue';
import { formatDegrees } from '../../../utils/formatSky';
import { ObjectCard } from '../ObjectCard';
import { useHiddenReason } from '../useHiddenReason';
import { computeGuidance } from './guidance';
import { useIsGuidanceSafe } from './useIsGuidanceSafe';

const TEXT_INTERVAL_MS = 150;

const INSTRUCTION_ICONS = {
  left: 'arrow-back-circle',
  right: 'arrow-forward-circle',
  up: 'arrow-up-circle',
  down: 'arrow-down-circle',
  found: 'checkmark-circle',
};

function selectGuidance({ view, sky, inputs: { selectedObjectId } }) {
  return selectedObjectId && computeGuidance(view, getApparentDirection(sky, selectedObjectId));
}

const selectInstruction = (frame) => selectGuidance(frame)?.instruction;
const selectSeparationDeg = (frame) => Math.round(selectGuidance(frame)?.separationDeg ?? 0);

function Instruction({ controller, objectId }) {
  const { t } = useTranslation('point', { keyPrefix: 'guide' });
  const instruction = useFrameValue(controller, selectInstruction, TEXT_INTERVAL_MS);
  const separationDeg = useFrameValue(controller, selectSeparationDeg, TEXT_INTERVAL_MS);
  const { name } = getSkyObject(objectId);
  useAnnouncement(instruction ? t('announcement', { name, instruction: t(instruction) }) : null);
  if (!instruction) return null;

  return (
    <View accessible style={styles.instruction}>
      <View style={styles.row}>
        <Icon name={INSTRUCTION_ICONS[instruction]} size={22} color="accentText" />
        {instruction !== 'found' && (
          <AppText variant="figure" color="accentText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
            {formatDegrees(separationDeg)}
          </AppText>
        )}
      </View>
      <AppText variant="small" color="accentText" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t(instruction)}
      </AppText>
    </View>
  );
}

/** Point mode's info card. It says in words what GuideArrow shows, or why there is no arrow. */
export function GuideCard({ controller, objectId }) {
  const { t } = useTranslation('point', { keyPrefix: 'guide' });
  const hiddenReason = useHiddenReason(controller);
  const isSafe = useIsGuidanceSafe(objectId);
  return (
    <ObjectCard
      objectId={objectId}
      hiddenReason={hiddenReason}
      accessory={isSafe && <Instruction controller={controller} objectId={objectId} />}
      sunWarning={isSafe ? null : t(objectId === 'sun' ? 'sunWarning' : 'nearSunWarning')}
    />
  );
}

const styles = StyleSheet.create({
  instruction: { minWidth: 76, alignItems: 'center', gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatObjectType } from '../content/formatSkyObject';
import { formatNextRise, formatPosition, isAboveHorizon } from '../content/objectStatus';
import { computeObjectState, getSkyObject, isObjectPresent } from '../content/skyObjects';
import { formatMagnitude } from '../utils/formatSky';
import { AppText, COMPACT_FONT_SCALE } from './AppText';
import { ListRow } from './ListRow';
import { SkyObjectPicture } from './SkyObjectPicture';

/** A sky object and where it is at `time`. `alias`, the nickname searched for, is the subtitle. */
export const SkyObjectRow = memo(function SkyObjectRow({ objectId, alias, time, place, onSelect }) {
  const { t } = useTranslation('components', { keyPrefix: 'skyObjectRow' });
  const object = getSkyObject(objectId);
  const state = computeObjectState(objectId, time, place);
  const subtitle = alias ? t('alias', { alias }) : formatObjectType(object, state);

  function formatStatus() {
    if (!isObjectPresent(objectId, time.jdUt))
      return { status: t('absent'), color: 'textSecondary' };
    if (!isAboveHorizon(state, place)) {
      return {
        status: formatNextRise(objectId, time.jdUt, place),
        detail: t('belowHorizon'),
        color: 'amber',
      };
    }
    const detail =
      state.magnitude !== null && t('magnitude', { magnitude: formatMagnitude(state.magnitude) });
    return { status: formatPosition(state), detail, color: 'text' };
  }
  const { status, detail, color } = formatStatus();

  return (
    <ListRow
      aria-label={[object.name, subtitle, status, detail].filter(Boolean).join(', ')}
      title={object.name}
      subtitle={subtitle}
      leading={<SkyObjectPicture objectId={objectId} time={time} place={place} />}
      trailing={
        <View style={styles.status}>
          <AppText
            variant="figure"
            color={color}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.statusText}
          >
            {status}
          </AppText>
          {Boolean(detail) && (
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {detail}
            </AppText>
          )}
        </View>
      }
      hasChevron={false}
      onPress={() => onSelect(objectId)}
    />
  );
});

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', maxWidth: '40%' },
  statusText: { fontSize: 14, textAlign: 'right' },
});

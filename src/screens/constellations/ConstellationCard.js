import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FigureChart } from '../../components/FigureChart';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { PressFeedback } from '../../components/PressFeedback';
import { useCardWidth } from '../../components/useCardWidth';
import { getConstellation } from '../../content/constellations';
import { listLineStars } from '../../content/listLineStars';

const CHART_HEIGHT = 176;

/** Returns the name of the official constellation that holds the drawing's brightest star. */
function findRegionName(lines) {
  const [brightestStar] = listLineStars(lines).sort((a, b) => a.mag - b.mag);
  return getConstellation(brightestStar.constellationId).name;
}

export const ConstellationCard = memo(function ConstellationCard({
  constellation,
  onEdit,
  onShow,
  onDelete,
}) {
  const { t } = useTranslation('userData');
  const width = useCardWidth();
  const { name, lines, rotationDeg } = constellation;

  return (
    <Card style={styles.card}>
      <PressFeedback
        aria-label={t('constellations.edit', { name })}
        pressedScale={0.98}
        onPress={() => onEdit(constellation)}
      >
        <FigureChart
          lines={lines}
          lineColor="userConstellation"
          width={width}
          height={CHART_HEIGHT}
          rotationDeg={rotationDeg}
        />
        <Icon name="create-outline" size={20} color="textSecondary" style={styles.editIcon} />
      </PressFeedback>
      <View style={styles.footer}>
        <View style={styles.text}>
          <AppText variant="subtitle" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('constellations.summary', { count: lines.length, region: findRegionName(lines) })}
          </AppText>
        </View>
        <IconButton
          icon="trash-outline"
          label={t('deleteNamed', { name })}
          onPress={() => onDelete(constellation)}
        />
        <IconButton
          icon="telescope-outline"
          label={t('constellations.show', { name })}
          onPress={() => onShow(constellation)}
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { padding: 0 },
  editIcon: { position: 'absolute', top: 14, right: 14 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 8, padding: 10, paddingLeft: 16 },
  text: { flex: 1 },
  name: { textAlign: 'left' },
});

import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, ListCard } from '../../components/Card';
import { FigureChart } from '../../components/FigureChart';
import { PressFeedback } from '../../components/PressFeedback';
import { SCREEN_PADDING } from '../../components/theme';
import { findBestConstellations } from '../../content/bestConstellations';
import { formatDirection } from '../../utils/formatDirection';
import { formatClockTime } from '../../utils/formatTime';
import { SectionMessage, TonightSection } from './TonightSection';
import { useOpenSight } from './useOpenSight';

const CHART_LAYOUT = { width: 136, height: 120, padding: 14 };
const MAGNITUDE_LIMIT = 4.5;

function ConstellationCard({ constellation: { id, record, view, bestView } }) {
  const { t } = useTranslation('tonight');
  const openSight = useOpenSight();

  return (
    <PressFeedback
      accessibilityHint={t('openHint')}
      onPress={() => openSight({ objectIds: [id], view: bestView })}
    >
      <Card style={styles.card}>
        <FigureChart {...CHART_LAYOUT} lines={record.lines} magnitudeLimit={MAGNITUDE_LIMIT} />
        <View style={styles.text}>
          <AppText variant="label">{record.name}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDirection(view)}
          </AppText>
        </View>
      </Card>
    </PressFeedback>
  );
}

export const ConstellationSection = memo(function ConstellationSection({ night, earliestJdUt }) {
  const { t } = useTranslation('tonight');
  const { jdUt, constellations } = findBestConstellations(night, earliestJdUt);
  const caption = jdUt && t('atTime', { time: formatClockTime(jdUt, night.place) });
  return (
    <TonightSection testID="constellations" title={t('constellations.title')} caption={caption}>
      {constellations.length === 0 ? (
        <ListCard>
          <SectionMessage>{t('constellations.empty')}</SectionMessage>
        </ListCard>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.scroller}
          contentContainerStyle={styles.cards}
        >
          {constellations.map((constellation) => (
            <ConstellationCard key={constellation.id} constellation={constellation} />
          ))}
        </ScrollView>
      )}
    </TonightSection>
  );
});

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -SCREEN_PADDING },
  cards: { gap: 10, paddingHorizontal: SCREEN_PADDING },
  card: { flexGrow: 1, width: CHART_LAYOUT.width + 2, padding: 0 },
  text: { paddingHorizontal: 12, paddingVertical: 10 },
});

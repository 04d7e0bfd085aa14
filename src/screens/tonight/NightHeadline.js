import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { formatHeadline } from './formatTonight';
import { selectHeadline } from './model/headline';
import { useOpenSight } from './useOpenSight';

export function NightHeadline({ summary, nowJdUt }) {
  const { t } = useTranslation('tonight');
  const openSight = useOpenSight();
  const headline = useMemo(() => selectHeadline(summary, nowJdUt), [summary, nowJdUt]);
  const sentence = (
    <AppText testID="night-headline" variant="subtitle" style={styles.sentence}>
      {formatHeadline(headline, summary.night.place)}
    </AppText>
  );

  if (!headline.view) return <View style={styles.headline}>{sentence}</View>;
  return (
    <PressFeedback
      accessibilityHint={t('openHint')}
      pressedScale={0.98}
      onPress={() => openSight(headline)}
      style={styles.headline}
    >
      {sentence}
      <Icon name="arrow-forward" size={18} color="accentText" />
    </PressFeedback>
  );
}

const styles = StyleSheet.create({
  headline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 14,
    paddingHorizontal: 4,
  },
  sentence: { flex: 1, fontSize: 17, lineHeight: 23 },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Scrim } from '../../components/Scrim';
import { useStyles } from '../../components/ThemeContext';

const SKELETON_LINE_WIDTHS = ['100%', '93%', '97%'];

/** Stands in for the text that answers a prediction. */
export function HiddenSectionNotice({ onShowNext, onShowAll }) {
  const { t } = useTranslation('learn');
  const styles = useStyles(createStyles);
  return (
    <View style={styles.notice}>
      <View aria-hidden style={styles.skeleton}>
        <View style={[styles.line, styles.headingLine]} />
        {SKELETON_LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.line, { width }]} />
        ))}
        <Scrim />
      </View>
      <AppText color="textSecondary" isCentered>
        {t('hiddenSection.message')}
      </AppText>
      <View style={styles.actions}>
        <Button variant="pill" label={t('hiddenSection.showNext')} onPress={onShowNext} />
        <Button variant="pill" label={t('hiddenSection.showAll')} onPress={onShowAll} />
      </View>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  notice: { gap: 10, marginVertical: 10 },
  skeleton: { gap: 14, marginBottom: -10 },
  line: { height: 10, borderRadius: 8, backgroundColor: colors.raised },
  headingLine: { width: '52%', height: 16 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 8 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SectionHeading } from './SectionHeading';

export function SourceList({ sources }) {
  const { t } = useTranslation('learn');
  return (
    <View style={styles.list}>
      <SectionHeading style={styles.heading}>{t('lesson.sources')}</SectionHeading>
      {sources.map(({ title, publisher }) => (
        <AppText key={title + publisher} variant="caption" color="textSecondary">
          {t('lesson.source', { title, publisher })}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 6 },
  heading: { marginHorizontal: 0, marginBottom: 0 },
});

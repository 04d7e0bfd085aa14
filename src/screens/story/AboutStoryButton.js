import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { NoteList } from '../../components/NoteList';
import { PressFeedback } from '../../components/PressFeedback';
import { Sheet } from '../../components/Sheet';
import { getSite } from '../../content/sites';
import { joinDetails } from '../../utils/joinDetails';

/** The story's title, which opens its evidence and sources. `alignment` is the step's, if any. */
export function AboutStoryButton({ story, alignment }) {
  const { t } = useTranslation('stories');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const site = getSite(story.placeId);
  const status = alignment && t(`statuses.${alignment.status}`);

  return (
    <>
      <PressFeedback
        aria-label={t('about')}
        accessibilityHint={joinDetails([story.title, status].filter(Boolean))}
        pressedScale={0.98}
        onPress={() => setIsSheetVisible(true)}
        style={styles.button}
      >
        <AppText role="heading" variant="subtitle" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
          {story.title}
        </AppText>
        <View style={styles.row}>
          <AppText variant="small">{status ?? t('about')}</AppText>
          <Icon name="information-circle-outline" size={15} />
        </View>
      </PressFeedback>
      <Sheet title={t('about')} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        {alignment && (
          <NoteList title={status} notes={[alignment.note]} variant="body" color="text" />
        )}
        <NoteList title={t('common:sources')} notes={[...site.sources, ...(story.sources ?? [])]} />
        <NoteList title={t('explore:approximations')} notes={[site.approximations]} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText, COMPACT_FONT_SCALE } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { SCROLL_FADE_HEIGHT, ScrollFade } from '../../components/Scrim';
import { useAnnouncement } from '../../components/useAnnouncement';
import constellationNotes from '../../content/constellationNotes.json';
import { getConstellation } from '../../content/constellations';
import { useShowConstellation } from './useShowConstellation';

const NOTE_STYLES = {
  finding: { icon: 'compass-outline', color: 'text' },
  lore: { icon: 'book-outline', color: 'textSecondary' },
};

export function QuestionPanel({ choiceIds, onGuess }) {
  const { t } = useTranslation('beginner', { keyPrefix: 'flashcards' });
  return (
    <View role="group" aria-label={t('question')} style={styles.question}>
      {choiceIds.map((id) => (
        <Button
          key={id}
          variant="secondary"
          label={getConstellation(id).name}
          onPress={() => onGuess(id)}
          style={styles.choice}
        />
      ))}
    </View>
  );
}

export function AnswerPanel({ answerId, guessId, onRepeat, onNext }) {
  const { t } = useTranslation('beginner');
  const showConstellation = useShowConstellation();
  const notes = constellationNotes[answerId];
  const isCorrect = guessId === answerId;
  const feedbackColor = isCorrect ? 'accentText' : 'amber';
  const feedback = isCorrect
    ? t('flashcards.correct')
    : t('flashcards.incorrect', { name: getConstellation(guessId).name });

  useAnnouncement(`${feedback}. ${getConstellation(answerId).name}.`);

  return (
    <>
      <View style={styles.row}>
        <Icon name={isCorrect ? 'checkmark-circle' : 'close-circle'} color={feedbackColor} />
        <AppText
          variant="button"
          color={feedbackColor}
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.fill}
        >
          {feedback}
        </AppText>
        <Button
          isCompact
          variant="link"
          icon="telescope"
          label={t('skyLink')}
          onPress={() => showConstellation(answerId)}
        />
      </View>
      <View style={styles.fill}>
        <ScrollView persistentScrollbar contentContainerStyle={styles.notes}>
          {Object.entries(NOTE_STYLES).map(([key, { icon, color }]) => (
            <View
              key={key}
              accessible
              role="group"
              aria-label={`${t(`flashcards.${key}`)}: ${notes[key]}`}
              style={styles.note}
            >
              <Icon name={icon} color="constellation" />
              <AppText color={color} style={styles.noteText}>
                {notes[key]}
              </AppText>
            </View>
          ))}
        </ScrollView>
        <ScrollFade />
      </View>
      <View style={styles.row}>
        {isCorrect ? (
          <Button
            variant="secondary"
            icon="refresh"
            label={t('flashcards.again')}
            onPress={onRepeat}
            style={styles.action}
          />
        ) : (
          <AppText
            variant="caption"
            color="amber"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            style={styles.fill}
          >
            {t('flashcards.willReturn')}
          </AppText>
        )}
        <Button
          icon="arrow-forward"
          label={t('flashcards.next')}
          onPress={onNext}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  question: { flex: 1, gap: 7, paddingTop: 8 },
  choice: { flex: 1, minHeight: 44, paddingVertical: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  fill: { flex: 1 },
  action: { flex: 1, paddingHorizontal: 8 },
  notes: { gap: 8, paddingBottom: SCROLL_FADE_HEIGHT },
  note: { flexDirection: 'row', gap: 10 },
  noteText: { flex: 1, fontSize: 14, lineHeight: 20 },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { CompletionCard } from '../../components/CompletionCard';
import { FigureChart } from '../../components/FigureChart';
import { PictureTile } from '../../components/PictureTile';
import { SectionHeading } from '../../components/SectionHeading';
import { CARD_GAP, useCardWidth } from '../../components/useCardWidth';
import { getConstellation } from '../../content/constellations';
import { useShowConstellation } from './useShowConstellation';

const CHART_HEIGHT = 124;

function ResultTile({ constellationId, isMissed }) {
  const { t } = useTranslation('beginner');
  const width = useCardWidth(2);
  const showConstellation = useShowConstellation();
  const { name, lines } = getConstellation(constellationId);
  return (
    <PictureTile
      accessibilityHint={t('skyLink')}
      picture={<FigureChart lines={lines} width={width} height={CHART_HEIGHT} padding={16} />}
      title={name}
      caption={t(isMissed ? 'flashcards.result.missed' : 'flashcards.result.known')}
      captionColor={isMissed ? 'amber' : 'accentText'}
      onPress={() => showConstellation(constellationId)}
    />
  );
}

/** The score above every card of the finished `quiz`, missed ones first. */
export function QuizResult({ quiz: { constellationIds, missedIds }, onPractice, onReplay }) {
  const { t } = useTranslation('beginner', { keyPrefix: 'flashcards.result' });
  const correctIds = constellationIds.filter((id) => !missedIds.includes(id));
  const hasMisses = missedIds.length > 0;

  const header = (
    <>
      <CompletionCard
        title={t(hasMisses ? 'title' : 'perfectTitle')}
        message={t('score', {
          correctCount: correctIds.length,
          cardCount: constellationIds.length,
        })}
      >
        {hasMisses && (
          <Button label={t('practise', { count: missedIds.length })} onPress={onPractice} />
        )}
        <Button
          variant={hasMisses ? 'link' : 'primary'}
          icon="refresh"
          label={t('replay')}
          onPress={onReplay}
        />
      </CompletionCard>
      <SectionHeading style={styles.heading}>{t('listHeading')}</SectionHeading>
    </>
  );

  return (
    <CardList
      data={[...missedIds, ...correctIds]}
      keyExtractor={(id) => id}
      numColumns={2}
      initialNumToRender={3}
      columnWrapperStyle={styles.columns}
      ListHeaderComponent={header}
      renderItem={({ item }) => (
        <ResultTile constellationId={item} isMissed={missedIds.includes(item)} />
      )}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: 18, marginBottom: CARD_GAP },
  columns: { gap: CARD_GAP },
});

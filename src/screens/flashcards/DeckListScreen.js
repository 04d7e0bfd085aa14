import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

import { AppText } from '../../components/AppText';
import { FigureChart } from '../../components/FigureChart';
import { PictureTile, TileGrid } from '../../components/PictureTile';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { useCardWidth } from '../../components/useCardWidth';
import { useMountJdUt } from '../../components/useMountTime';
import { getConstellation } from '../../content/constellations';
import { useAppStore } from '../../store/StoreContext';
import { DECK_IDS, createDeck } from './decks';

// Two rows of covers share the window's height with this much text and spacing.
const TEXT_HEIGHT = 440;
const MIN_COVER_HEIGHT = 136;

function DeckTile({ deckId, onPress }) {
  const { t } = useTranslation('beginner');
  const width = useCardWidth(2);
  const height = Math.max(MIN_COVER_HEIGHT, (useWindowDimensions().height - TEXT_HEIGHT) / 2);
  const nowJdUt = useMountJdUt();
  const place = useAppStore((state) => state.settings.place);
  const knownIds = useAppStore((state) => state.knownConstellationIds);
  const deck = useMemo(() => createDeck(deckId, place, nowJdUt), [deckId, place, nowJdUt]);

  const { title, summary } = t(`flashcards.decks.${deckId}`, { returnObjects: true });
  const cardCount = deck.constellationIds.length;
  const knownCount = deck.constellationIds.filter((id) => knownIds.includes(id)).length;
  const status =
    cardCount > 0 ? t('knownCount', { knownCount, cardCount }) : t('flashcards.noStars');
  const { lines } = getConstellation(deck.coverId);

  return (
    <PictureTile
      aria-label={`${title}, ${summary}, ${status}`}
      picture={<FigureChart lines={lines} width={width} height={height} padding={18} />}
      title={title}
      caption={summary}
      onPress={onPress}
    >
      <View style={styles.progress}>
        {cardCount > 0 && <ProgressBar count={knownCount} totalCount={cardCount} />}
        <AppText variant="small" color={knownCount > 0 ? 'accentText' : 'textSecondary'}>
          {status}
        </AppText>
      </View>
    </PictureTile>
  );
}

export function DeckListScreen({ navigation }) {
  const { t } = useTranslation('beginner', { keyPrefix: 'flashcards' });
  return (
    <Screen title={t('title')} hasBackButton>
      <AppText color="textSecondary">{t('introduction')}</AppText>
      <StaggeredEntrance>
        <TileGrid>
          {DECK_IDS.map((deckId) => (
            <DeckTile
              key={deckId}
              deckId={deckId}
              onPress={() => navigation.navigate('Flashcards', { deckId })}
            />
          ))}
        </TileGrid>
      </StaggeredEntrance>
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: 'auto', paddingTop: 10, gap: 6 } });

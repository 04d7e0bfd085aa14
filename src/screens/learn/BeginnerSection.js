import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ExampleDrawing } from '../../components/ExampleDrawing';
import { FigureChart } from '../../components/FigureChart';
import { PictureTile, TileGrid } from '../../components/PictureTile';
import { useCardWidth } from '../../components/useCardWidth';
import { getConstellation, getConstellations } from '../../content/constellations';
import { useAppStore } from '../../store/StoreContext';
import { MoonPhasePicture, SunPathPicture } from '../../widgets/ExplorerPictures';

const PICTURE_HEIGHT = 120;

export function BeginnerSection() {
  const { t } = useTranslation('beginner');
  const navigation = useNavigation();
  const size = { width: useCardWidth(2), height: PICTURE_HEIGHT };
  const knownCount = useAppStore((state) => state.knownConstellationIds.length);
  const drawingCount = useAppStore((state) => state.userConstellations.length);
  const cardCount = getConstellations().length;

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="subtitle">
          {t('heading')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('introduction')}
        </AppText>
      </View>
      <TileGrid>
        <PictureTile
          picture={<FigureChart lines={getConstellation('Leo').lines} padding={18} {...size} />}
          title={t('flashcards.title')}
          caption={t(knownCount > 0 ? 'knownCount' : 'tileCaptions.flashcards', {
            knownCount,
            cardCount,
          })}
          onPress={() => navigation.navigate('FlashcardDecks')}
        />
        <PictureTile
          picture={<ExampleDrawing padding={22} {...size} />}
          title={t('userData:constellations.title')}
          caption={
            drawingCount > 0
              ? t('tileCaptions.drawingCount', { count: drawingCount })
              : t('tileCaptions.drawings')
          }
          onPress={() => navigation.navigate('MyConstellations')}
        />
        <PictureTile
          picture={<SunPathPicture {...size} />}
          title={t('sun.title')}
          caption={t('tileCaptions.sun')}
          onPress={() => navigation.navigate('SunExplorer')}
        />
        <PictureTile
          picture={<MoonPhasePicture {...size} />}
          title={t('moon.title')}
          caption={t('tileCaptions.moon')}
          onPress={() => navigation.navigate('MoonExplorer')}
        />
      </TileGrid>
    </>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 12, marginBottom: 10, marginHorizontal: 4 },
});

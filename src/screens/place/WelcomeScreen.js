import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Scrim } from '../../components/Scrim';
import { StaggeredEntrance } from '../../components/StaggeredEntrance';
import { useStyles } from '../../components/ThemeContext';
import { ThemedImage } from '../../components/ThemedImage';
import { isLocationFailure, useDeviceLocation } from '../../components/useDeviceLocation';

const PICTURE_ASPECT_RATIO = 1080 / 1640;

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation('place');
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const pictureHeight = useWindowDimensions().width / PICTURE_ASPECT_RATIO;
  const { isLocating, locateDevice } = useDeviceLocation();

  async function handleLocatePress() {
    const status = await locateDevice();
    if (isLocationFailure(status)) navigation.navigate('PlacePicker', { locationFailure: status });
  }

  return (
    <View style={[styles.screen, { paddingBottom: insets.bottom + 24 }]}>
      <View style={styles.hero}>
        <ThemedImage
          source={require('../../../assets/thumbnails/welcome.jpg')}
          style={[styles.picture, { height: pictureHeight }]}
        />
        <Scrim style={styles.fade} />
        <AppText role="heading" variant="display" maxFontSizeMultiplier={1} style={styles.name}>
          {t('common:appName')}
        </AppText>
        <AppText variant="overline" style={styles.subtitle}>
          {t('common:appSubtitle')}
        </AppText>
      </View>
      <StaggeredEntrance style={styles.actions}>
        <AppText variant="title" isCentered>
          {t('welcome.title')}
        </AppText>
        <AppText color="textSecondary" isCentered style={styles.explanation}>
          {t('welcome.explanation')}
        </AppText>
        <Button
          icon="navigate"
          label={t(isLocating ? 'locating' : 'useLocation')}
          isBusy={isLocating}
          onPress={handleLocatePress}
        />
        <Button
          variant="secondary"
          label={t('welcome.choosePlace')}
          onPress={() => navigation.navigate('PlacePicker')}
        />
      </StaggeredEntrance>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  hero: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 8, paddingBottom: 110 },
  // Anchored at the bottom, so that a short screen crops the sky and keeps the monument.
  picture: { position: 'absolute', left: 0, right: 0, bottom: 0, minHeight: '100%' },
  fade: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 48 },
  name: { fontSize: 50, lineHeight: 60, letterSpacing: 6, textTransform: 'uppercase' },
  subtitle: { letterSpacing: 3 },
  actions: { gap: 10, paddingHorizontal: 24 },
  explanation: { marginBottom: 12 },
});

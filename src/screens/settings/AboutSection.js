import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { SettingsGroup, SettingsRow } from './SettingsGroup';

export function AboutSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <>
      <SettingsGroup title={t('about.heading')}>
        <SettingsRow
          icon="shield-checkmark-outline"
          title={t('about.privacyTitle')}
          subtitle={t('about.privacy')}
        />
        <SettingsRow
          icon="information-circle-outline"
          title={t('about.independenceTitle')}
          subtitle={t('explore:notAffiliated')}
        />
        <SettingsRow
          icon="library-outline"
          title={t('about.credits')}
          subtitle={t('about.creditsHint')}
          onPress={() => navigation.navigate('Credits')}
        />
      </SettingsGroup>
      <View style={styles.footer}>
        <AppText variant="subtitle">{t('common:appName')}</AppText>
        <AppText variant="caption" color="textSecondary">
          {t('about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({ footer: { alignItems: 'center', marginTop: 12 } });

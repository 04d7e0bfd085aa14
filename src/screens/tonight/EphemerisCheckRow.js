import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { PressFeedback } from '../../components/PressFeedback';
import { TOUCH_TARGET_SIZE } from '../../components/theme';
import { useTheme } from '../../components/ThemeContext';
import { summarizeLatestCheck } from '../../store/ephemerisSlice';
import { useAppStore } from '../../store/StoreContext';

// The app shows rise and set times to the minute.
const AGREEMENT_LIMIT_SECONDS = 60;

function formatCheck(t, { differenceSeconds, fetchedAt }) {
  const result =
    differenceSeconds <= AGREEMENT_LIMIT_SECONDS
      ? t('ephemeris.agrees', { seconds: Math.max(1, Math.ceil(differenceSeconds)) })
      : t('ephemeris.differs', { minutes: Math.ceil(differenceSeconds / 60) });
  const time = format(fetchedAt, t('ephemeris.timeFormat'));
  return `${result}\n${t('ephemeris.checkedAt', { time })}`;
}

export function EphemerisCheckRow() {
  const { t } = useTranslation('tonight');
  const { colors } = useTheme();
  const status = useAppStore((state) => state.ephemerisStatus);
  const checkEphemeris = useAppStore((state) => state.checkEphemeris);
  const latestCheck = summarizeLatestCheck(useAppStore((state) => state.ephemerisCache));
  const isChecking = status === 'checking';
  const label = t(isChecking ? 'ephemeris.checking' : 'ephemeris.action');

  return (
    <View style={styles.row}>
      <PressFeedback
        aria-label={label}
        aria-busy={isChecking}
        onPress={checkEphemeris}
        style={styles.action}
      >
        {isChecking ? (
          <ActivityIndicator color={colors.accentText} />
        ) : (
          <Icon name="checkmark-done" size={18} color="accentText" />
        )}
        <AppText variant="caption" color="accentText">
          {label}
        </AppText>
      </PressFeedback>
      <View aria-live="polite" style={styles.result}>
        {status === 'failed' && (
          <Chip tone="amber" icon="cloud-offline-outline" label={t('ephemeris.failed')} />
        )}
        <AppText variant="caption" color="textSecondary" isCentered>
          {latestCheck ? formatCheck(t, latestCheck) : t('ephemeris.hint')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', paddingHorizontal: 16 },
  action: { minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center', gap: 8 },
  result: { alignItems: 'center', gap: 8 },
});

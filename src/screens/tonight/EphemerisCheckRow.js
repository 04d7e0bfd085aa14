import { format } from 'date-fns/format';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../components/ThemeContext';
import { useAnnouncement } from '../../components/useAnnouncement';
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
  const failureText = status === 'failed' ? t('ephemeris.failed') : null;
  const resultText = latestCheck ? formatCheck(t, latestCheck) : t('ephemeris.hint');
  useAnnouncement(isChecking ? null : (failureText ?? resultText), { isSilentOnMount: true });

  const icon = isChecking ? (
    <ActivityIndicator color={colors.accentText} />
  ) : (
    <Icon name="checkmark-done" color="accentText" />
  );

  return (
    <ListCard>
      <ListRow
        aria-label={label}
        aria-busy={isChecking}
        title={label}
        leading={icon}
        trailing={<Icon name="refresh" size={18} color="accentText" />}
        hasChevron={false}
        onPress={checkEphemeris}
      />
      <View style={styles.result}>
        {failureText && <Chip tone="amber" icon="cloud-offline-outline" label={failureText} />}
        <AppText variant="caption" color="textSecondary">
          {resultText}
        </AppText>
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  result: { alignItems: 'flex-start', gap: 8, paddingVertical: 12 },
});

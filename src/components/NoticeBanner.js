import { useEffect, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppStore } from '../store/StoreContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { StaggeredEntrance } from './StaggeredEntrance';
import { useStyles } from './ThemeContext';

const DISPLAY_DURATIONS_MS = { success: 3500, warning: 9000 };

/** Shows the store's notice. Each window mounts one banner, and only the frontmost one draws. */
export function NoticeBanner() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const hostId = useId();
  const registerNoticeHost = useAppStore((state) => state.registerNoticeHost);
  const dismissNotice = useAppStore((state) => state.dismissNotice);
  const setNoticeHeight = useAppStore((state) => state.setNoticeHeight);
  const notice = useAppStore((state) =>
    state.noticeHostIds.at(-1) === hostId ? state.notice : null,
  );

  useEffect(() => registerNoticeHost(hostId), [hostId, registerNoticeHost]);

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.message);
    const timeoutId = setTimeout(dismissNotice, DISPLAY_DURATIONS_MS[notice.tone]);
    return () => clearTimeout(timeoutId);
  }, [notice, dismissNotice]);

  if (!notice) return null;
  const isWarning = notice.tone === 'warning';
  return (
    <StaggeredEntrance style={[styles.position, { top: insets.top + 8 }]}>
      <View
        style={[styles.banner, isWarning && styles.warning]}
        onLayout={({ nativeEvent }) => setNoticeHeight(nativeEvent.layout.height)}
      >
        <Icon
          name={isWarning ? 'alert-circle' : 'checkmark-circle'}
          color={isWarning ? 'amber' : 'accentText'}
        />
        <AppText role="alert" variant="caption" style={styles.message}>
          {notice.message}
        </AppText>
        <IconButton icon="close" label={t('dismiss')} onPress={dismissNotice} />
      </View>
    </StaggeredEntrance>
  );
}

const createStyles = ({ colors, radii }) => ({
  position: { position: 'absolute', left: 12, right: 12 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 3,
    paddingLeft: 14,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
  },
  warning: { borderColor: colors.amberBorder },
  message: { flex: 1, paddingVertical: 4 },
});

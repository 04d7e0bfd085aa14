import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { FormScrollView } from './FormScrollView';
import { Icon } from './Icon';
import { ModalLayer } from './ModalLayer';
import { StaggeredEntrance } from './StaggeredEntrance';

/** Asks before an action. `children` are shown under `message`, for example a TextField. */
export function ConfirmDialog({
  isVisible,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  if (!isVisible) return null;

  return (
    <ModalLayer onClose={onCancel} style={styles.layer}>
      <StaggeredEntrance style={[styles.frame, { marginVertical: insets.top + 8 }]}>
        <Card style={styles.dialog}>
          <View style={styles.row}>
            {icon && <Icon name={icon} size={22} color={isDestructive ? 'danger' : 'accentText'} />}
            <AppText role="heading" variant="subtitle" style={styles.title}>
              {title}
            </AppText>
          </View>
          <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </FormScrollView>
          <View style={[styles.row, styles.actions]}>
            <Button
              variant="secondary"
              label={cancelLabel ?? t('cancel')}
              onPress={onCancel}
              style={styles.action}
            />
            <Button
              variant={isDestructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.action}
            />
          </View>
        </Card>
      </StaggeredEntrance>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'center', paddingHorizontal: 20 },
  // Above a keyboard, or with large text, the content scrolls and the buttons stay in view.
  frame: { flexShrink: 1 },
  dialog: { flexShrink: 1, gap: 12, padding: 20 },
  content: { gap: 12, paddingBottom: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { flex: 1 },
  actions: { flexWrap: 'wrap' },
  action: { flexGrow: 1, minWidth: '40%' },
});

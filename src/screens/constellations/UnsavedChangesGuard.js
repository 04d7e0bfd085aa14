import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../components/ConfirmDialog';

/** While `isActive`, asks before the Back button, Android's Back or the iOS swipe leaves. */
export function UnsavedChangesGuard({ isActive }) {
  const { t } = useTranslation('userData', { keyPrefix: 'editor' });
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));

  function discardChanges() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      isDestructive
      icon="alert-circle-outline"
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      onConfirm={discardChanges}
      onCancel={() => setBlockedAction(null)}
    />
  );
}

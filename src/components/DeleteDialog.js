import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** Confirms the deletion of `record`, { id, name }, then calls `onDelete(id)`. Null hides it. */
export function DeleteDialog({ record, onDelete, onClose }) {
  const { t } = useTranslation('userData');
  if (!record) return null;

  function confirmDeletion() {
    onClose();
    onDelete(record.id);
  }

  return (
    <ConfirmDialog
      isVisible
      isDestructive
      icon="trash-outline"
      title={t('deleteTitle', { name: record.name })}
      message={t('deleteMessage')}
      confirmLabel={t('delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

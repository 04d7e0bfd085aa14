import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** Confirms the deletion of `record`, { id, name }, then calls `onDelete(id)`. Null hides it. */
export function DeleteDialog({ record, onDelete, onClose }) {
  const { t } = useTranslation('components');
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
      title={t('deleteDialog.title', { name: record.name })}
      message={t('deleteDialog.message')}
      confirmLabel={t('common:delete')}
      onConfirm={confirmDeletion}
      onCancel={onClose}
    />
  );
}

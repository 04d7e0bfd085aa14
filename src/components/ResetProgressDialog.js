import { useTranslation } from 'react-i18next';

import { useAppStoreApi } from '../store/StoreContext';
import { ConfirmDialog } from './ConfirmDialog';

/** Confirms and then removes the answers to `lesson`, or to every lesson if none is given. */
export function ResetProgressDialog({ isVisible, lesson, onClose }) {
  const { t } = useTranslation('components', { keyPrefix: 'resetProgress' });
  const store = useAppStoreApi();
  const scope = lesson ? 'lesson' : 'course';

  async function resetProgress() {
    const { resetLessonProgress, showNotice } = store.getState();
    onClose();
    if (await resetLessonProgress(lesson && [lesson.id])) showNotice(t('done'));
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      icon="refresh"
      title={t(`${scope}.title`)}
      message={t(`${scope}.message`)}
      confirmLabel={t('confirm')}
      onConfirm={resetProgress}
      onCancel={onClose}
    />
  );
}

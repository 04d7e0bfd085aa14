import { useTranslation } from 'react-i18next';

import { useAppStoreApi } from '../store/StoreContext';
import { ConfirmDialog } from './ConfirmDialog';

/** Confirms and then removes the answers to `lesson`, or to every lesson if none is given. */
export function ResetProgressDialog({ isVisible, lesson, onClose }) {
  const { t } = useTranslation('learn');
  const store = useAppStoreApi();
  const scope = lesson ? 'lesson' : 'course';

  async function resetProgress() {
    const { resetLessonProgress, showNotice } = store.getState();
    onClose();
    if (await resetLessonProgress(lesson && [lesson.id])) showNotice(t('reset.done'));
  }

  return (
    <ConfirmDialog
      isVisible={isVisible}
      isDestructive
      icon="refresh"
      title={t(`reset.${scope}.title`)}
      message={t(`reset.${scope}.message`)}
      confirmLabel={t('reset.confirm')}
      onConfirm={resetProgress}
      onCancel={onClose}
    />
  );
}

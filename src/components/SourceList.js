import { useTranslation } from 'react-i18next';

import { NoteList } from './NoteList';

export function SourceList({ sources }) {
  const { t } = useTranslation('components');
  const notes = sources.map(({ title, publisher }) => t('sourceList.source', { title, publisher }));
  return <NoteList title={t('common:sources')} notes={notes} />;
}

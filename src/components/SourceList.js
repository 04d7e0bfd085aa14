import { useTranslation } from 'react-i18next';

import { NoteList } from './NoteList';

export function SourceList({ sources }) {
  const { t } = useTranslation('learn');
  const notes = sources.map(({ title, publisher }) => t('lesson.source', { title, publisher }));
  return <NoteList title={t('lesson.sources')} notes={notes} />;
}

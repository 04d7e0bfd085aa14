import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { NoteList } from '../../components/NoteList';
import { Sheet } from '../../components/Sheet';
import { getSite } from '../../content/sites';

/** Opens the story's evidence and sources. `alignment` is that of the current step, if any. */
export function AboutStoryButton({ story, alignment }) {
  const { t } = useTranslation('stories');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const site = getSite(story.placeId);

  return (
    <>
      <IconButton icon="book-outline" label={t('about')} onPress={() => setIsSheetVisible(true)} />
      <Sheet title={t('about')} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        {alignment && (
          <NoteList
            title={t(`statuses.${alignment.status}`)}
            notes={[alignment.note]}
            variant="body"
            color="text"
          />
        )}
        <NoteList
          title={t('explore:sources')}
          notes={[...site.sources, ...(story.sources ?? [])]}
        />
        <NoteList title={t('explore:approximations')} notes={[site.approximations]} />
      </Sheet>
    </>
  );
}

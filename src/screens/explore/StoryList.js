import { getStories } from '../../content/stories';
import { getStoryThumbnail } from '../../content/storyThumbnails';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ArtCardList } from './ArtCardList';

export function StoryList() {
  const { navigateToItem } = useAppNavigation();
  return (
    <ArtCardList
      items={getStories()}
      getCardProps={(story) => ({
        title: story.title,
        subtitle: story.summary,
        image: getStoryThumbnail(story.id),
        onPress: () => navigateToItem(story, 'Story', { storyId: story.id }),
      })}
    />
  );
}

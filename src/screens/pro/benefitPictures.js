import { getLessons } from '../../content/lessons';
import { getLessonThumbnail } from '../../content/lessonThumbnails';
import { getNights } from '../../content/nights';
import { getNightThumbnail } from '../../content/nightThumbnails';
import { getSites } from '../../content/sites';
import { getSiteThumbnail } from '../../content/siteThumbnails';
import { getStories } from '../../content/stories';
import { getStoryThumbnail } from '../../content/storyThumbnails';

function listProPictures(kind, items, getThumbnail) {
  return items
    .filter(({ pro }) => pro)
    .map(({ id, title }, index) => ({
      key: `${kind}/${id}`,
      index,
      title,
      image: getThumbnail(id),
    }));
}

/** Returns [{ key, title, image }] for the Pro sites, starting with `featuredSiteId`. */
export function listSitePictures(featuredSiteId) {
  const sites = getSites().map(({ id, name, pro }) => ({ id, title: name, pro }));
  const orderedSites = [
    ...sites.filter(({ id }) => id === featuredSiteId),
    ...sites.filter(({ id }) => id !== featuredSiteId),
  ];
  return listProPictures('site', orderedSites, getSiteThumbnail);
}

/** Returns [{ key, title, image }] for the Pro stories, lessons and nights, interleaved. */
export function listContentPictures() {
  return [
    ...listProPictures('story', getStories(), getStoryThumbnail),
    ...listProPictures('lesson', getLessons(), getLessonThumbnail),
    ...listProPictures('night', getNights(), getNightThumbnail),
  ].sort((a, b) => a.index - b.index);
}

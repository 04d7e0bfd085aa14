import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { FREE_SITE_IDS } from '../../test/places';
import { renderScreen } from '../../test/renderApp';
import { getLessons } from '../content/lessons';
import { getNights } from '../content/nights';
import { getSites } from '../content/sites';
import { getStories } from '../content/stories';
import { NightList } from '../screens/explore/NightList';
import { SiteList } from '../screens/explore/SiteList';
import { StoryList } from '../screens/explore/StoryList';
import { LessonRow } from '../screens/learn/LessonRow';
import { SiteChooser } from '../screens/place/SiteChooser';

// The real list is virtualized, and mounts only its first cards.
jest.mock('../screens/explore/ArtCardList', () => {
  const { ArtCard } = require('../components/ArtCard');
  return {
    ArtCardList: ({ items, getCardProps }) =>
      items.map((item) => <ArtCard key={item.id} {...getCardProps(item)} />),
  };
});

const FREE_LESSON_IDS = ['seasons', 'pole-drift', 'maya-calendar', 'lunar-standstill', 'pleiades'];

const LessonList = () =>
  getLessons().map((lesson) => <LessonRow key={lesson.id} lesson={lesson} />);
const PickerSiteList = () => <SiteChooser onSelect={() => {}} />;

test.each([
  ['sites', SiteList, getSites(), FREE_SITE_IDS],
  [
    'sites of the place picker',
    PickerSiteList,
    getSites().map(({ id, name }) => ({ id, title: name })),
    FREE_SITE_IDS,
  ],
  ['stories', StoryList, getStories(), ['giza', 'stonehenge']],
  ['nights', NightList, getNights(), ['jupiter-saturn']],
  ['lessons', LessonList, getLessons(), FREE_LESSON_IDS],
])('all %s but the free ones open the Pro screen', async (_, List, items, expectedIds) => {
  const { navigation } = await renderScreen(List);
  const openedIds = [];

  for (const { id, name, title = name } of items) {
    await fireEventAsync.press(screen.getByText(title));
    if (navigation.getCurrentRoute().name !== 'Pro') openedIds.push(id);
    if (navigation.canGoBack()) await act(async () => navigation.goBack());
  }

  expect(new Set(openedIds)).toEqual(new Set(expectedIds));
});

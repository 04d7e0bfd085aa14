import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../../test/renderApp';
import { getStory } from '../../content/stories';
import { AboutStoryButton } from './AboutStoryButton';

test('the sheet lists the sources of both the site and the story', async () => {
  await renderScreen(() => <AboutStoryButton story={getStory('chankillo')} />);

  await userEvent.press(screen.getByRole('button', { name: 'About this story' }));

  expect(screen.getByText(/^Ghezzi and Ruggles \(2007\)/)).toBeOnTheScreen();
  expect(screen.getByText(/Peru’s Sunny View/)).toBeOnTheScreen();
});

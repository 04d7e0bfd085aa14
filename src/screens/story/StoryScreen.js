import { useLayoutEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { triggerSelectionHaptic } from '../../components/haptics';
import { useStyles } from '../../components/ThemeContext';
import { useLayoutHeight } from '../../components/useLayoutHeight';
import { getStory } from '../../content/stories';
import { resolveStepPresets } from '../../content/storyPresets';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { SkyCanvas } from '../../scene/SkyCanvas';
import { useSkyController } from '../../scene/useSkyController';
import { useAppStoreApi } from '../../store/StoreContext';
import { CaptionCard } from './CaptionCard';
import { playStep } from './playStep';
import { StoryControls } from './StoryControls';
import { StoryHeader } from './StoryHeader';

/** The story player. Route params: `storyId`. */
export function StoryScreen({ route }) {
  const styles = useStyles(createStyles);
  const store = useAppStoreApi();
  const controller = useSkyController();
  const { navigateToSkyView } = useAppNavigation();
  const [{ stepIndex, isAnimated }, setPosition] = useState({ stepIndex: 0, isAnimated: false });
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [captionHeight, handleCaptionLayout] = useLayoutHeight();
  const story = getStory(route.params.storyId);
  const step = story.steps[stepIndex];
  const presets = useMemo(
    () => resolveStepPresets(story, step, store.getState().getNowJdUt()),
    [story, step, store],
  );

  useLayoutEffect(() => store.getState().suspendSkyView(), [store]);
  useLayoutEffect(
    () => playStep(presets, { store, controller, isAnimated }),
    [presets, store, controller, isAnimated],
  );

  function showStep(index) {
    triggerSelectionHaptic();
    setPosition({ stepIndex: index, isAnimated: true });
    AccessibilityInfo.announceForAccessibility(story.steps[index].caption);
  }

  return (
    <View style={styles.screen}>
      <SkyCanvas
        controller={controller}
        hasLabels={false}
        isViewFitted
        labelInsets={{ top: headerHeight, bottom: captionHeight }}
      />
      <StoryHeader
        story={story}
        stepIndex={stepIndex}
        controller={controller}
        onLayout={handleHeaderLayout}
      />
      <CaptionCard step={step} onLayout={handleCaptionLayout}>
        <StoryControls
          stepIndex={stepIndex}
          stepCount={story.steps.length}
          onStepChange={showStep}
          onExit={() => navigateToSkyView(presets.freeView, { shouldReplace: true })}
        />
      </CaptionCard>
    </View>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, justifyContent: 'space-between', backgroundColor: colors.background },
});

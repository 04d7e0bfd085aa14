import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swiper from 'react-native-deck-swiper';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '../../components/Chip';
import { SCREEN_PADDING } from '../../components/theme';

const SWIPE_DURATION_MS = 240;
const LABEL_THRESHOLD = 24;
// The second card shows this much of its lower edge.
const STACK_OFFSET = 8;
const STACK_SCALE_PERCENT = 5;

function createOverlayLabel(chipProps, alignItems) {
  return { element: <Chip {...chipProps} />, style: { wrapper: { alignItems, padding: 14 } } };
}

/**
 * The only user of react-native-deck-swiper. It shows the first two of `cards`, which must be plain
 * data: the library renders again only when they differ. `renderCard(card, size)` draws one.
 * `ref.swipeLeft()` and `ref.swipeRight()` do what the gestures do.
 *
 * A new `turnKey` mounts a new Swiper. That keeps its private index at zero while cards return to
 * the deck, and discards the second callback of a double tap.
 */
export function SwipeDeck({
  ref,
  turnKey,
  cards,
  renderCard,
  isSwipeEnabled,
  leftLabel,
  rightLabel,
  onSwipeLeft,
  onSwipeRight,
}) {
  const isMotionReduced = useReducedMotion();
  const [size, setSize] = useState(null);

  function measureCard({ nativeEvent: { layout } }) {
    // A screen that another one covers can report an empty layout.
    if (layout.height === 0) return;
    setSize({ width: layout.width - 2 * SCREEN_PADDING, height: layout.height - STACK_OFFSET });
  }

  return (
    <View testID="swipe-deck" onLayout={measureCard} style={styles.deck}>
      {size && (
        <Swiper
          key={turnKey}
          ref={ref}
          cards={cards.slice(0, 2).map((card) => ({ card, size }))}
          renderCard={({ card }) => renderCard(card, size)}
          cardStyle={{ top: 0, left: SCREEN_PADDING, ...size }}
          backgroundColor="transparent"
          stackSize={2}
          stackScale={STACK_SCALE_PERCENT}
          stackSeparation={STACK_OFFSET + (size.height * STACK_SCALE_PERCENT) / 200}
          swipeAnimationDuration={isMotionReduced ? 0 : SWIPE_DURATION_MS}
          verticalSwipe={false}
          disableLeftSwipe={!isSwipeEnabled}
          disableRightSwipe={!isSwipeEnabled}
          overlayOpacityHorizontalThreshold={LABEL_THRESHOLD}
          overlayLabels={{
            left: createOverlayLabel(
              { tone: 'amber', icon: 'refresh', label: leftLabel },
              'flex-end',
            ),
            right: createOverlayLabel(
              { tone: 'accent', icon: 'arrow-forward', label: rightLabel },
              'flex-start',
            ),
          }}
          onSwipedLeft={onSwipeLeft}
          onSwipedRight={onSwipeRight}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ deck: { flex: 1, zIndex: 1, userSelect: 'none' } });

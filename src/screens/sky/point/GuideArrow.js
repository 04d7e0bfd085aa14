import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';

import { SvgPicture } from '../../../components/svg/SvgPicture';
import { useTheme } from '../../../components/ThemeContext';
import { getApparentDirection } from '../../../scene/skyState';
import { computeGuidance } from './guidance';
import { ARROW_ORBIT_RADIUS } from './reticleLayout';
import { useIsGuidanceSafe } from './useIsGuidanceSafe';

const SIZE = 2 * ARROW_ORBIT_RADIUS;

/** An arrow that orbits the reticle and points toward the object. Frames move it without React. */
export function GuideArrow({ controller, objectId }) {
  const { colors } = useTheme();
  const isSafe = useIsGuidanceSafe(objectId);
  const angleDeg = useSharedValue(null);
  const arrowStyle = useAnimatedStyle(() => ({
    opacity: angleDeg.get() === null ? 0 : 1,
    transform: [{ rotate: `${(angleDeg.get() ?? 0).toFixed(1)}deg` }],
  }));

  useEffect(() => {
    function updateArrow(frame) {
      if (!frame) return;
      const guidance = computeGuidance(frame.view, getApparentDirection(frame.sky, objectId));
      angleDeg.set(guidance.instruction === 'found' ? null : guidance.arrowAngleDeg);
    }
    updateArrow(controller.getFrame());
    return controller.subscribe(updateArrow);
  }, [controller, objectId, angleDeg]);

  if (!isSafe) return null;
  return (
    <Animated.View testID="guide-arrow" style={[styles.arrow, arrowStyle]}>
      <SvgPicture width={SIZE} height={SIZE}>
        <Path
          d={`M${SIZE / 2} 2l11 20l-11 -5l-11 5z`}
          fill={colors.accentText}
          stroke={colors.overlay}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      </SvgPicture>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ arrow: { position: 'absolute', pointerEvents: 'none' } });

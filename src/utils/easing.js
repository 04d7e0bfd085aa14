/**
 * Maps `progress` in [0, 1] to a fraction with zero speed at both ends and a long deceleration.
 * Time and camera share it, so that a camera aimed at a moving object stays on it.
 */
export function computeEasedFraction(progress) {
  return 1 - (1 - progress) ** 3 * (1 + 3 * progress);
}

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Props that let a screen reader operate a draggable view. `onAdjust` receives 1 or -1. */
export function createAdjustableProps({ label, valueText, onAdjust }) {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

/** Props for a picture that `label` describes. Without a label, screen readers skip it. */
export function createImageProps(label) {
  return label ? { accessible: true, role: 'img', 'aria-label': label } : { 'aria-hidden': true };
}

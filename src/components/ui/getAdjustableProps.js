const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Returns the accessibility props of a slider. `onStep` receives 1 or -1 when
 * a screen reader adjusts it.
 */
export function getAdjustableProps({
  label,
  value,
  min,
  max,
  valueText,
  isDisabled,
  onStep,
}) {
  return {
    accessible: true,
    // iOS gives role="slider" no adjustable trait, and `role` overrides this prop.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-disabled': isDisabled,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': Math.round(value),
    'aria-valuetext': valueText,
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => {
      if (!isDisabled) {
        onStep(nativeEvent.actionName === 'increment' ? 1 : -1);
      }
    },
  };
}

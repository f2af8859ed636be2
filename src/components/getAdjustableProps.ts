import type { ViewProps } from 'react-native';

interface AdjustableValue {
  label: string;
  min: number;
  max: number;
  now: number;
  text: string;
}

/** The props that let a screen reader adjust a value that is otherwise dragged. */
export function getAdjustableProps(
  { label, min, max, now, text }: AdjustableValue,
  onAdjust: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    // iOS gives `role="slider"` no adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // Android accepts only integers.
    'aria-valuemin': Math.floor(min),
    'aria-valuemax': Math.floor(max),
    'aria-valuenow': Math.floor(now),
    'aria-valuetext': text,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: event =>
      onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}

import type { AccessibilityProps } from 'react-native';

export interface StepAction {
  name: string;
  label: string;
  /** Added to the current index. */
  step: number;
}

/** Accessibility props for those `actions` whose resulting index is inside the list. */
export function getStepActionProps(
  actions: readonly StepAction[],
  index: number,
  itemCount: number,
  onStep: (toIndex: number) => void,
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const availableActions = actions.filter(
    ({ step }) => index + step >= 0 && index + step < itemCount,
  );
  return {
    accessibilityActions: availableActions.map(({ name, label }) => ({
      name,
      label,
    })),
    onAccessibilityAction: ({ nativeEvent }) => {
      const action = availableActions.find(
        ({ name }) => name === nativeEvent.actionName,
      );
      if (action) {
        onStep(index + action.step);
      }
    },
  };
}

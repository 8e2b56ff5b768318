import type { RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

/** Props that tell assistive technology a control is disabled, while it still takes taps and keeps the focus. */
export function useDisabledState(_ref: RefObject<View | null>, isDisabled: boolean): ViewProps {
  return { 'aria-disabled': isDisabled };
}

import { useLayoutEffect, type RefObject } from 'react';
import type { View, ViewProps } from 'react-native';

/** As a prop, `aria-disabled` would also disable the element, which drops the focus and swallows taps. */
export function useDisabledState(ref: RefObject<View | null>, isDisabled: boolean): ViewProps {
  useLayoutEffect(() => {
    const element = ref.current as HTMLElement | null;
    if (element) element.ariaDisabled = isDisabled ? 'true' : null;
  }, [ref, isDisabled]);
  return {};
}

import type { TextInputProps } from 'react-native';

/** With a real keyboard the text is also selected, so that the next value is typed over it. */
export const submitInPlace = (onSubmit: () => void): TextInputProps => ({
  blurOnSubmit: false,
  onSubmitEditing({ target }) {
    onSubmit();
    if (target instanceof HTMLInputElement) target.select();
  },
});

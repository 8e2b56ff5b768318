import type { TextInputProps } from 'react-native';

/** Props that make Return call `onSubmit` without leaving the field. */
export const submitInPlace = (onSubmit: () => void): TextInputProps => ({
  submitBehavior: 'submit',
  onSubmitEditing: onSubmit,
});

import { useWindowDimensions } from 'react-native';

/** The system scales text by itself. */
export const textSize = (dp: number): number => dp;

export const useTextScale = (): number => useWindowDimensions().fontScale;

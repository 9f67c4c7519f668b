import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { FontScalingContext } from './FontScalingContext';

/** Reached at about 120% text on a 320 pt phone, and 145% on a 390 pt one. */
const MIN_SCALED_WIDTH = 270;

/** Whether the text is so large for the screen that rows should stack and give up decoration, or words would break. */
export function useIsLargeText(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return use(FontScalingContext) && width / fontScale < MIN_SCALED_WIDTH;
}

import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;

export function useWindowLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isLandscape: width > height,
    /** True on a small phone, and on a larger one whose text is enlarged. */
    isCompact: Math.min(width, height) / fontScale < MIN_REGULAR_WIDTH,
    fontScale,
  };
}

import {useWindowDimensions} from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 740;

export function useWindowLayout() {
  const {width, height, fontScale} = useWindowDimensions();
  return {
    isLandscape: width > height,
    /** True on a small phone, and on a larger one whose text is enlarged. */
    isCompact: Math.min(width, height) / fontScale < MIN_REGULAR_WIDTH,
    /** True when the whole calendar does not fit at its usual size. */
    isShort: height < MIN_REGULAR_HEIGHT,
    fontScale,
  };
}

import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '@constants/typography';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 740;
const MIN_TALL_HEIGHT = 840;

export function useWindowLayout() {
  const {width, height, fontScale: systemFontScale} = useWindowDimensions();
  const fontScale = Math.min(systemFontScale, MAX_FONT_SCALE);
  return {
    isLandscape: width > height,
    /** True on a small phone, and on a larger one whose text is enlarged. */
    isCompact: Math.min(width, height) / fontScale < MIN_REGULAR_WIDTH,
    /** True when the whole calendar does not fit at its usual size. */
    isShort: height < MIN_REGULAR_HEIGHT,
    /** True when a message fits between the calendar and the add button. */
    isTall: height / Math.max(fontScale, 1) >= MIN_TALL_HEIGHT,
    fontScale,
  };
}

import Svg, {Path} from 'react-native-svg';
import brandMark from '@constants/brandMark.json';
import {useTheme} from '@context/ThemeContext';

/** An h drawn as the last bend and the home straight, for a brand-coloured background. */
export function BrandMark({size}: {size: number}) {
  const {colors} = useTheme();
  const {viewportSize, track, finishLine} = brandMark;
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${viewportSize} ${viewportSize}`}>
      <Path d={track} fill={colors.accent} />
      <Path d={finishLine} fill={colors.onBrand} />
    </Svg>
  );
}

import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path } from 'react-native-svg';
import { colors } from '../theme/tokens';

const DROP = 'M32 5C39 14 52 27 52 39.5a20 20 0 0 1-40 0C12 27 25 14 32 5Z';
const WATER = 'M8 23q8-4 16 0t16 0t16 0V64H8Z';
const GLINT = 'M21 41a11 11 0 0 0 8 9.5';

export function BrandMark({ size = 64 }: { size?: number }) {
  const clip = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Defs>
          <ClipPath id={clip}>
            <Path d={DROP} />
          </ClipPath>
        </Defs>
        <Path
          d={DROP}
          fill={colors.darkMint}
          stroke={colors.mint}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path d={WATER} fill={colors.mint} clipPath={`url(#${clip})`} />
        <Path
          d={GLINT}
          fill="none"
          stroke={colors.darkMint}
          strokeWidth={3}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

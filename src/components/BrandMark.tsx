import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../theme/tokens';

/** The drop of assets/icon.svg. */
const DROP =
  'M52.4 26.8Q54 25 55.6 26.8C63 35.2 74 48.6 74 61A20 20 0 0 1 34 61C34 48.6 45 35.2 52.4 26.8Z M54 30.2C50.4 34.4 46.6 39.2 43.6 44.2C47.6 41.8 50.8 42.5 54.2 43.9C57.6 45.3 61 46.1 64.4 44.2C61.4 39.2 57.6 34.4 54 30.2Z M39.6 62.6A14.5 14.5 0 0 0 50.6 75.1A1.6 1.6 0 0 0 51.4 72A11.3 11.3 0 0 1 42.8 62.2A1.6 1.6 0 0 0 39.6 62.6Z';

export function BrandMark({ size = 64 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="25 24.5 58 58">
        <Path d={DROP} fill={colors.mint} fillRule="evenodd" />
      </Svg>
    </View>
  );
}

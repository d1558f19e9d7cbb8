import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { colors } from '../theme/tokens';

const REACH = 340;

export const Glow = memo(function () {
  const gradient = useId();
  return (
    <View aria-hidden style={styles.glow}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient
            id={gradient}
            cx={40}
            cy={0}
            fx={40}
            fy={0}
            r={REACH}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors.mint} stopOpacity={0.2} />
            <Stop offset={0.4} stopColor={colors.mint} stopOpacity={0.07} />
            <Stop offset={1} stopColor={colors.mint} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradient})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: REACH, pointerEvents: 'none' },
});

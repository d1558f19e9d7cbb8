import { memo, useId } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors, motion, tint } from '../../theme/tokens';
import { flow } from '../flexStyles';
import { clampProgress } from '../progressProps';
import { useGliding } from '../useGliding';

interface Props {
  /** 1 is the goal. */
  progress: number;
  height: number;
}

const AnimatedPath = Animated.createAnimatedComponent(Path);

const BOX = { width: 48, height: 60 };
const TUMBLER = 'M6 2H42Q46.2 2 45.8 6L40.8 52Q40 58 34 58H14Q8 58 7.2 52L2.2 6Q1.8 2 6 2Z';
const GLINT = 'M10 12L12.6 38';
const TICK = 'M17 33L22.5 38.5L32 26';
const LEVEL = { empty: 56, full: 8 };

interface TumblerProps {
  level: SharedValue<number>;
  height: number;
  full: boolean;
}

// Follows a shared value, so that it fills without a render.
const Tumbler = memo(function ({ level, height, full }: TumblerProps) {
  const id = useId();
  const box = { width: (height * BOX.width) / BOX.height, height };
  const water = useAnimatedProps(() => ({
    d: `M0 ${level.value}q12 -4 24 0t24 0V${BOX.height + 4}H0Z`,
  }));

  return (
    <View aria-hidden style={box}>
      <Svg {...box} viewBox={`0 0 ${BOX.width} ${BOX.height}`} style={flow.apart}>
        <Defs>
          <LinearGradient id={`${id}fill`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.water} />
            <Stop offset={1} stopColor={colors.water} stopOpacity={0.45} />
          </LinearGradient>
          <ClipPath id={`${id}cup`}>
            <Path d={TUMBLER} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${id}cup)`}>
          <AnimatedPath animatedProps={water} fill={`url(#${id}fill)`} />
        </G>
        <G strokeLinecap="round" strokeLinejoin="round" fill="none">
          <Path
            d={TUMBLER}
            fill={tint('water', 0.1)}
            stroke={tint('water', 0.7)}
            strokeWidth={1.5}
          />
          <Path d={GLINT} stroke={tint('text', 0.22)} strokeWidth={2} />
          {full && <Path d={TICK} stroke={colors.text} strokeWidth={3.5} />}
        </G>
      </Svg>
    </View>
  );
});

/** Decoration: the words beside it say how much has been drunk. */
export function WaterCup({ progress, height }: Props) {
  const share = clampProgress(progress);
  const top = share === 0 ? BOX.height + 2 : LEVEL.empty + (LEVEL.full - LEVEL.empty) * share;
  return <Tumbler level={useGliding(top, motion.ring)} height={height} full={share === 1} />;
}

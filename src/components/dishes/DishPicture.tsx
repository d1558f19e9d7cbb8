import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { foodColors } from '../../theme/foodColors';
import { tint } from '../../theme/tokens';
import { CAPPED_SCALE } from '../../theme/typography';
import { CANVAS, type Layer } from './drawing';
import { drawingFor } from './drawingFor';

interface Props {
  /** Of a food or a drink. */
  name: string;
  size?: number;
}

const MARGIN = 7;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${CANVAS + 2 * MARGIN} ${CANVAS + 2 * MARGIN}`;

function renderLayer([color, path, lineWidth]: Layer, index: number) {
  const paint = foodColors[color];
  return lineWidth ? (
    <Path key={index} d={path} fill="none" stroke={paint} strokeWidth={lineWidth} />
  ) : (
    <Path key={index} d={path} fill={paint} stroke="none" />
  );
}

/** Decoration: it shows the kind of dish, not its ingredients, and gives its room to large text. */
export const DishPicture = memo(function ({ name, size = 40 }: Props) {
  if (useWindowDimensions().fontScale > CAPPED_SCALE) return null;
  return (
    <View aria-hidden style={[styles.tile, { borderRadius: size * 0.3 }]}>
      <Svg
        width={size}
        height={size}
        viewBox={VIEW_BOX}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {drawingFor(name).map(renderLayer)}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({ tile: { backgroundColor: tint('text', 0.06) } });

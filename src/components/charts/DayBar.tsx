import type { Reading } from '@topoff/core/progress/trend';
import Svg, { Rect } from 'react-native-svg';
import { colors, type ColorName } from '../../theme/tokens';

interface Props extends Reading {
  /** The amount that reaches the top. */
  top: number;
  height: number;
  color: ColorName;
  slim: boolean;
}

const TARGET_LINE = 2;
const ACROSS = { x: '16%', width: '68%' };

/** What was logged, filling its target. An unlogged day is the target's dashed outline. */
export function DayBar({ amount, target, top, height, color, slim }: Props) {
  const upTo = (value: number) => {
    const tall = Math.max(TARGET_LINE, ((height - 2 * TARGET_LINE) * value) / top);
    return { ...ACROSS, y: height - TARGET_LINE - tall, height: tall, rx: slim ? 2 : 5 };
  };
  const goal = upTo(target);
  return (
    <Svg aria-hidden width="100%" height={height}>
      {amount === null ? (
        <Rect {...goal} fill="none" stroke={colors.fieldBorder} strokeDasharray="3 3" />
      ) : (
        <>
          <Rect {...goal} fill={colors.track} />
          <Rect {...upTo(amount)} fill={colors[color]} />
          <Rect
            x="6%"
            width="88%"
            y={goal.y - TARGET_LINE}
            height={2 * TARGET_LINE}
            rx={TARGET_LINE}
            fill={colors.text}
            stroke={colors.card}
            strokeWidth={TARGET_LINE}
          />
        </>
      )}
    </Svg>
  );
}

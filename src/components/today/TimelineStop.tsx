import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../i18n/formatDates';
import { fills } from '../../theme/fills';
import { stylesFor } from '../../theme/stylesFor';
import { colors, radius, space, tint, type ColorName } from '../../theme/tokens';
import { Icon, type IconShape } from '../icons/Icon';
import { Row } from '../Row';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface Props {
  minute: number;
  /** Without one, the stop is the mark for now. */
  icon?: IconShape;
  color: ColorName;
  small?: boolean;
  /** Ends the rail. */
  last: boolean;
  children: ReactNode;
}

const NODE = { large: 32, small: 22, now: 10 };
/** Five figures at their largest, so that the rail runs straight. */
const TIME_WIDTH = 49;

type DiscProps = Pick<Props, 'icon' | 'color'> & { size: keyof typeof NODE; solid: boolean };
type TickProps = Pick<Props, 'color' | 'small'> & { done: boolean };

const Time = memo(function ({ minute, ink }: { minute: number; ink?: ColorName }) {
  const [clock, halfOfDay] = formatTime(minute).split(/\s/);
  return (
    <View style={styles.time}>
      <Text variant="captionStrong" color={ink ?? 'soft'} capped>
        {clock}
      </Text>
      {halfOfDay ? (
        <Text variant="small" color={ink ?? 'secondary'} capped>
          {halfOfDay}
        </Text>
      ) : null}
    </View>
  );
});

const Disc = memo(function ({ icon, color, size, solid }: DiscProps) {
  return (
    <View
      style={[
        styles.node,
        nodes[size],
        solid ? fills[color] : { backgroundColor: tint(color, 0.16) },
      ]}
    >
      {icon && (
        <Icon icon={icon} color={solid ? 'onMint' : color} size={NODE[size] / 2 + 1} bold={solid} />
      )}
    </View>
  );
});

/** A time, a node on the rail, and what happens then. */
export function TimelineStop({ minute, icon, color, small, last, children }: Props) {
  const size = icon ? (small ? 'small' : 'large') : 'now';
  return (
    <Row gap="sm" align="stretch">
      <Time minute={minute} ink={icon ? undefined : color} />
      <View style={styles.rail}>
        <Disc icon={icon} color={color} size={size} solid={!icon} />
        {!last && <View style={styles.line} />}
      </View>
      <Stack gap="xs" grow style={[styles.words, !last && styles.spaced]}>
        {children}
      </Stack>
    </Row>
  );
}

/**
 * Covers the node of the stop beside it. Say it in words as well. It is there unseen from the
 * start, so that ticking a stop lays out nothing.
 */
export function StopTick({ done, color, small }: TickProps) {
  return (
    <View
      collapsable={false}
      testID={done ? 'stop-tick' : undefined}
      style={[styles.tick, !done && styles.unseen]}
    >
      <Disc icon={Check} color={color} size={small ? 'small' : 'large'} solid />
    </View>
  );
}

const nodes = stylesFor(NODE, width => ({
  width,
  height: width,
  marginVertical: (NODE.large - width) / 2,
}));
const styles = StyleSheet.create({
  time: {
    width: TIME_WIDTH,
    minHeight: NODE.large,
    justifyContent: 'center',
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
  },
  rail: { width: NODE.large, alignItems: 'center' },
  node: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  tick: {
    position: 'absolute',
    start: TIME_WIDTH + space.sm,
    width: NODE.large,
    alignItems: 'center',
  },
  unseen: { opacity: 0 },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.track },
  // Centers the first line on the node.
  words: { paddingTop: 6 },
  spaced: { paddingBottom: space.lg },
});

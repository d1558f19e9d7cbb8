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
  /** A tick in place of the icon. Say it in words as well. */
  done?: boolean;
  small?: boolean;
  /** Ends the rail. */
  last: boolean;
  children: ReactNode;
}

const NODE = { large: 32, small: 22, now: 10 };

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

/** A time, a node on the rail, and what happens then. */
export function TimelineStop({ minute, icon, color, done, small, last, children }: Props) {
  const node = icon ? (small ? 'small' : 'large') : 'now';
  return (
    <Row align="stretch">
      <Time minute={minute} ink={icon ? undefined : color} />
      <View style={styles.rail}>
        <View
          style={[
            styles.node,
            nodes[node],
            done || !icon ? fills[color] : { backgroundColor: tint(color, 0.16) },
          ]}
        >
          {icon && (
            <Icon
              icon={done ? Check : icon}
              color={done ? 'onMint' : color}
              size={NODE[node] / 2 + 1}
              bold={done}
            />
          )}
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Stack gap="xs" grow style={[styles.words, !last && styles.spaced]}>
        {children}
      </Stack>
    </Row>
  );
}

const nodes = stylesFor(NODE, width => ({
  width,
  height: width,
  marginVertical: (NODE.large - width) / 2,
}));
const styles = StyleSheet.create({
  // As wide as five figures at their largest, so that the rail runs straight.
  time: {
    width: 49,
    minHeight: NODE.large,
    justifyContent: 'center',
    alignSelf: 'flex-start',
    alignItems: 'flex-end',
  },
  rail: { width: NODE.large, alignItems: 'center' },
  node: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.track },
  // Centers the first line on the node.
  words: { paddingTop: 6 },
  spaced: { paddingBottom: space.lg },
});

import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTime } from '../../i18n/formatDates';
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

/** A time, a node on the rail, and what happens then. */
export function TimelineStop({ minute, icon, color, done, small, last, children }: Props) {
  const width = icon ? NODE[small ? 'small' : 'large'] : NODE.now;
  const backgroundColor = done || !icon ? colors[color] : tint(color, 0.16);
  const [clock, halfOfDay] = formatTime(minute).split(/\s/);
  return (
    <Row align="stretch">
      <View style={[styles.head, styles.time]}>
        <Text variant="captionStrong" color={icon ? 'soft' : color} capped>
          {clock}
        </Text>
        {halfOfDay ? (
          <Text variant="small" color={icon ? 'secondary' : color} capped>
            {halfOfDay}
          </Text>
        ) : null}
      </View>
      <Stack gap="none" align="center" style={styles.rail}>
        <View style={styles.head}>
          <View style={[styles.node, { width, height: width, backgroundColor }]}>
            {icon && (
              <Icon
                icon={done ? Check : icon}
                color={done ? 'onMint' : color}
                size={width / 2 + 1}
                bold={done}
              />
            )}
          </View>
        </View>
        {!last && <View style={styles.line} />}
      </Stack>
      <Stack gap="xs" grow style={[styles.words, !last && styles.spaced]}>
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: NODE.large, justifyContent: 'center' },
  // As wide as five figures at their largest, so that the rail runs straight.
  time: { width: 49, alignSelf: 'flex-start', alignItems: 'flex-end' },
  rail: { width: NODE.large },
  node: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  line: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.track },
  // Centers the first line on the node.
  words: { paddingTop: 6 },
  spaced: { paddingBottom: space.lg },
});

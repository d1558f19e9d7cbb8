import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode, type Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, size, space, type SpaceName } from '../theme/tokens';
import { Glow } from './Glow';
import { Stack } from './Stack';

interface Props {
  /** Stays at the top: a TabHeader or a StackHeader. */
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard: the main button. */
  footer?: ReactNode;
  /** Turn off when the content scrolls by itself, as a FlashList does. */
  scroll?: boolean;
  /** Tabs glow without being asked. */
  glow?: boolean;
  gap?: SpaceName;
  scrollRef?: Ref<ScrollView>;
  /** Content that scrolls by itself needs one of its own. */
  refreshControl?: ScrollViewProps['refreshControl'];
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  glow,
  gap,
  scrollRef,
  refreshControl,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    // The tab bar keeps clear of the home bar itself.
    paddingBottom: isTab ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.page, safeArea]}>
      {(glow ?? isTab) && <Glow />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header ? <View style={styles.column}>{header}</View> : null}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.stretch}
          >
            <Stack
              gap={gap}
              style={[styles.column, styles.stretch, styles.scrolled, !header && styles.headless]}
            >
              {children}
            </Stack>
          </ScrollView>
        ) : (
          <Stack gap={gap} grow style={styles.column}>
            {children}
          </Stack>
        )}
        {footer ? (
          <View style={styles.footer}>
            <Stack gap="sm" style={styles.column}>
              {footer}
            </Stack>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  stretch: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  scrolled: { paddingTop: space.xs, paddingBottom: space.xxl },
  headless: { paddingTop: space.lg },
  footer: { paddingVertical: space.md, borderTopWidth: 1, borderTopColor: colors.border },
});

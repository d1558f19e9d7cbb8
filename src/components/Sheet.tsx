import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../theme/tokens';
import { DiscardPrompt } from './DiscardPrompt';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { SheetGrip } from './SheetGrip';
import { SheetModal } from './SheetModal';
import { Stack } from './Stack';
import { Text } from './Text';
import { ToastOutlet } from './ToastHost';
import { useSheetTurn } from './useSheetTurn';

interface Props {
  visible: boolean;
  title: string;
  subtitle?: string;
  onClose(): void;
  /** After it has slid away. iOS cannot open its share sheet any sooner. */
  onClosed?(): void;
  /** Closing asks first, so that nothing typed is lost by accident. */
  dirty?: boolean;
  /** Stays in view above the keyboard: the main button. */
  footer?: ReactNode;
  /** Turn off around a FlashList. The sheet is then as tall as it can be. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Sheet({
  visible,
  title,
  subtitle,
  onClose,
  onClosed,
  dirty,
  footer,
  scroll = true,
  children,
}: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { shown, closing, endTurn } = useSheetTurn(visible);
  const [asking, setAsking] = useState(false);
  if (!shown && !closing) return null;

  const requestClose = () => (dirty ? setAsking(true) : onClose());
  const bottom = asking ? (
    <DiscardPrompt onKeep={() => setAsking(false)} onDiscard={onClose} />
  ) : (
    footer
  );

  return (
    <SheetModal
      shown={shown}
      label={title}
      onBack={requestClose}
      onHidden={() => {
        setAsking(false);
        endTurn();
        onClosed?.();
      }}
    >
      <GestureHandlerRootView style={[styles.fill, !visible && styles.leaving]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={requestClose}
            style={[styles.above, scroll && styles.grow, { minHeight: insets.top + space.xxl }]}
          />
          {visible && <ToastOutlet />}
          <View
            style={[styles.panel, !scroll && styles.fill, { paddingBottom: insets.bottom }]}
            onAccessibilityEscape={requestClose}
          >
            <SheetGrip onPullDown={requestClose}>
              <Row style={styles.header}>
                <Stack gap="none" grow>
                  <Text variant="heading" role="heading" numberOfLines={3}>
                    {title}
                  </Text>
                  {subtitle ? (
                    <Text variant="caption" color="soft">
                      {subtitle}
                    </Text>
                  ) : null}
                </Stack>
                <IconButton icon={X} label={t('common.close')} onPress={requestClose} />
              </Row>
            </SheetGrip>
            {scroll ? (
              <ScrollView
                tabIndex={0}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              <View style={styles.list}>{children}</View>
            )}
            {bottom ? (
              <Stack gap="sm" style={styles.footer}>
                {bottom}
              </Stack>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  leaving: { pointerEvents: 'box-only' },
  grow: { flexGrow: 1 },
  above: { outlineStyle: 'solid', outlineWidth: 0 },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  header: { paddingLeft: space.lg, paddingRight: space.xs, paddingBottom: space.sm },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  list: { flex: 1, paddingHorizontal: space.lg, paddingTop: space.sm },
  footer: { padding: space.lg, paddingTop: space.sm },
});

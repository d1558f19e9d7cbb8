import {
  createContext,
  useContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from './announce';
import { Toast, type ToastProps } from './Toast';
import { ToasterContext, type Toaster } from './useToast';

const BRIEF_MS = 3500;
const LONG_MS = 8000;
/** Clears a tab bar or a pinned button. */
const LIFT = 72;

interface Outlets {
  toast: ToastProps | null;
  newest?: string;
  setIds: Dispatch<SetStateAction<string[]>>;
}

const OutletsContext = createContext<Outlets | null>(null);

/** A sheet covers the whole app, so each has an outlet, and the newest outlet shows the toast. */
export function ToastOutlet() {
  const id = useId();
  const { toast, newest, setIds } = useContext(OutletsContext) ?? {};
  useEffect(() => {
    setIds?.(ids => [id, ...ids]);
    return () => setIds?.(ids => ids.filter(other => other !== id));
  }, [id, setIds]);
  return toast && newest === id ? <Toast {...toast} /> : null;
}

export function ToastHost({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastProps | null>(null);
  const [[newest], setIds] = useState<string[]>([]);
  const outlets = useMemo(() => ({ toast, newest, setIds }), [toast, newest]);

  const toaster = useMemo<Toaster>(
    () => ({
      show(message, { onUndo } = {}) {
        const undoOnce = () => {
          setToast(null);
          return onUndo?.();
        };
        setToast({ message, onUndo: onUndo && undoOnce });
      },
      error: message => setToast({ message, failed: true }),
      dismiss: () => setToast(null),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.onUndo || toast.failed ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToasterContext value={toaster}>
      <OutletsContext value={outlets}>{children}</OutletsContext>
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        <View style={[styles.layer, { marginBottom: insets.bottom + LIFT }]}>
          {toast && !newest && <Toast {...toast} />}
        </View>
      </KeyboardAvoidingView>
    </ToasterContext>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

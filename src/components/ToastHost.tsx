import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore } from 'zustand';
import { afterFrame } from '../services/afterFrame';
import { announce } from './announce';
import { Toast, type ToastProps } from './Toast';
import { DOUBLE_TAP_MS } from './useGuardedPress';
import { ToasterContext, type Toaster, type Wording } from './useToast';

const BRIEF_MS = 3500;
const LONG_MS = 8000;
/** Clears a tab bar or a pinned button. */
const LIFT = 72;

interface Toasts {
  toast: ToastProps | null;
  /** Newest first. */
  outletIds: string[];
}

// A store, since a changed context would have React search every open screen for its readers.
const createToasts = () => createStore<Toasts>(() => ({ toast: null, outletIds: [] }));
type ToastStore = ReturnType<typeof createToasts>;

const ToastsContext = createContext(createToasts());

type AskedToast = Omit<ToastProps, 'message'> & { message: Wording };

function toasterOf(store: ToastStore): Toaster {
  let latest: AskedToast | null = null;
  const propsOf = ({ message, failed, onUndo }: AskedToast): ToastProps => ({
    message: typeof message === 'string' ? message : message(),
    failed,
    onUndo: onUndo && undoLatest,
  });
  const showLatest = () => store.setState({ toast: latest && propsOf(latest) });
  function showNow(toast: AskedToast | null) {
    latest = toast;
    showLatest();
  }
  /** The screen draws a change before its Undo is offered. */
  function showNext(toast: AskedToast) {
    latest = toast;
    afterFrame(showLatest);
  }
  async function undoLatest() {
    const undone = latest;
    await undone?.onUndo?.();
    if (latest !== undone) return;
    latest = null;
    // The toast stays for a moment, or a double tap would land on what lies under Undo.
    setTimeout(() => latest ?? showLatest(), DOUBLE_TAP_MS);
  }
  return {
    show: (message, { onUndo } = {}) => (onUndo ? showNext : showNow)({ message, onUndo }),
    error: message => showNow({ message, failed: true }),
    dismiss: () => showNow(null),
  };
}

/** A sheet covers the whole app, so each has an outlet, and the newest outlet shows the toast. */
export function ToastOutlet() {
  const id = useId();
  const store = useContext(ToastsContext);
  const { toast, outletIds } = useStore(store);
  useEffect(() => {
    store.setState(old => ({ outletIds: [id, ...old.outletIds] }));
    return () => store.setState(old => ({ outletIds: old.outletIds.filter(one => one !== id) }));
  }, [id, store]);
  return toast && outletIds[0] === id ? <Toast {...toast} /> : null;
}

/** Times the toast wherever it shows, and shows it while no sheet does. */
function ScreenOutlet() {
  const store = useContext(ToastsContext);
  const { toast, outletIds } = useStore(store);
  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      toast.onUndo || toast.failed ? LONG_MS : BRIEF_MS,
    );
    return () => clearTimeout(timer);
  }, [toast, store]);
  return toast && outletIds.length === 0 ? <Toast {...toast} /> : null;
}

export function ToastHost({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [store] = useState(createToasts);
  const [toaster] = useState(() => toasterOf(store));
  return (
    <ToasterContext value={toaster}>
      <ToastsContext value={store}>
        {children}
        <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
          <View style={[styles.layer, { marginBottom: insets.bottom + LIFT }]}>
            <ScreenOutlet />
          </View>
        </KeyboardAvoidingView>
      </ToastsContext>
    </ToasterContext>
  );
}

const styles = StyleSheet.create({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
});

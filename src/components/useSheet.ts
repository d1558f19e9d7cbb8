import { useCallback, useId, useState } from 'react';

/**
 * Whether a sheet is open, and what it is about. The subject stays while the sheet slides
 * away, and `key` changes at each opening, so that a form keyed by it starts afresh.
 */
export function useSheet<Subject = void>() {
  const id = useId();
  const [state, setState] = useState<{ subject?: Subject; visible: boolean; key: number }>({
    visible: false,
    key: 0,
  });
  const open = useCallback(
    (subject: Subject) => setState(({ key }) => ({ subject, visible: true, key: key + 1 })),
    [],
  );
  const onClose = useCallback(() => setState(old => ({ ...old, visible: false })), []);
  return {
    subject: state.subject,
    key: `${id}${state.key}`,
    open,
    props: { visible: state.visible, onClose },
  };
}

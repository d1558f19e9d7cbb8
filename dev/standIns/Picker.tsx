import { useState } from 'react';
import type { PickerProps } from '../../src/services/adapters/ui';

export function Picker({ mode, label, value, minDate, maxDate, onChange, onClose }: PickerProps) {
  const [entry, setEntry] = useState(value);

  function choose(chosen: string) {
    setEntry(chosen);
    // A year that is half typed reads as 0019.
    if (chosen && !(mode === 'date' && chosen.startsWith('0'))) onChange(chosen);
  }

  return (
    <form
      className="system-picker"
      noValidate
      onSubmit={event => {
        event.preventDefault();
        choose(entry);
        onClose();
      }}
    >
      <input
        type={mode}
        aria-label={label}
        value={entry}
        min={minDate}
        max={mode === 'date' ? (maxDate ?? '9999-12-31') : undefined}
        autoFocus
        onChange={event => choose(event.currentTarget.value)}
      />
      <button>OK</button>
    </form>
  );
}

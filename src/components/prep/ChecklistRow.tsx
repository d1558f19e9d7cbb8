import { memo } from 'react';
import { CheckRow } from '../CheckRow';
import type { ChecklistLine } from './checklist';

interface Props {
  line: ChecklistLine;
  checked: boolean;
  note?: string;
  onCheck(keys: readonly string[], checked: boolean): void;
}

/** A week's shopping has dozens of these, and a tap should draw one. */
export const ChecklistRow = memo(function ({ line, checked, note, onCheck }: Props) {
  return (
    <CheckRow
      title={line.title}
      detail={line.detail}
      subtitle={line.subtitle ?? note}
      value={checked}
      onChange={value => onCheck(line.keys, value)}
    />
  );
});

import { CheckMark } from './CheckMark';
import { rowStyles } from './rowStyles';
import { RowText } from './RowText';
import { Tappable } from './Tappable';
import { useHaptics } from './UiAdaptersProvider';

interface Props {
  title: string;
  subtitle?: string;
  /** An amount at the end of the line. */
  detail?: string;
  value: boolean;
  onChange(value: boolean): void;
  /** `radio` where only one of the rows can be chosen. */
  role?: 'checkbox' | 'radio';
}

export function CheckRow({ title, subtitle, detail, value, onChange, role = 'checkbox' }: Props) {
  const haptics = useHaptics();
  return (
    <Tappable
      role={role}
      aria-checked={value}
      onPress={() => {
        haptics.step();
        onChange(!value);
      }}
      style={rowStyles.row}
    >
      <CheckMark checked={value} round={role === 'radio'} />
      <RowText title={title} subtitle={subtitle} value={detail} />
    </Tappable>
  );
}

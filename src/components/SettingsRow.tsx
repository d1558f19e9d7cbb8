import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Badge } from './Badge';
import { Icon, type IconShape } from './icons/Icon';
import { IconTile } from './icons/IconTile';
import { rowStyles } from './rowStyles';
import { RowText } from './RowText';
import { Tappable } from './Tappable';
import { useSinglePress } from './useSinglePress';

interface Props {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconShape;
  color?: ColorName;
  /** How many things wait behind the row. */
  badge?: number;
  danger?: boolean;
  onPress?(): unknown;
}

export function SettingsRow({ icon, color, badge = 0, danger, onPress, ...words }: Props) {
  const { press, running } = useSinglePress(() => onPress?.());
  const content = (
    <>
      {icon && <IconTile icon={icon} color={danger ? 'danger' : color} />}
      <RowText {...words} color={danger ? 'danger' : 'text'} />
    </>
  );
  if (!onPress) return <View style={rowStyles.row}>{content}</View>;
  return (
    <Tappable aria-busy={running} disabled={running} onPress={press} style={rowStyles.row}>
      {content}
      <Badge count={badge} />
      <Icon icon={ChevronRight} color="secondary" size={18} />
    </Tappable>
  );
}

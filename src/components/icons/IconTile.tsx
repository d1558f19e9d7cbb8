import { tint, type ColorName } from '../../theme/tokens';
import { Stack } from '../Stack';
import { Icon, type IconShape } from './Icon';

interface Props {
  icon: IconShape;
  color?: ColorName;
  size?: number;
}

export function IconTile({ icon, color = 'mint', size = 36 }: Props) {
  return (
    <Stack
      align="center"
      justify="center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor: tint(color, 0.12),
      }}
    >
      <Icon icon={icon} color={color} size={Math.round(size / 2)} />
    </Stack>
  );
}

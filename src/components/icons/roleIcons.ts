import type { Role } from '@topoff/core/schemas/user';
import Apple from 'lucide-react-native/icons/apple';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Heart from 'lucide-react-native/icons/heart';
import Medal from 'lucide-react-native/icons/medal';
import type { ColorName } from '../../theme/tokens';
import type { IconShape } from './Icon';

export const roleIcons: Record<Role, { icon: IconShape; color: ColorName }> = {
  athlete: { icon: Medal, color: 'mint' },
  parent: { icon: Heart, color: 'fat' },
  coach: { icon: ClipboardList, color: 'water' },
  dietitian: { icon: Apple, color: 'carbs' },
};

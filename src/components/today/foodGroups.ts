import type { FoodGroup } from '@topoff/core/nutrients';
import Apple from 'lucide-react-native/icons/apple';
import Carrot from 'lucide-react-native/icons/carrot';
import Drumstick from 'lucide-react-native/icons/drumstick';
import Milk from 'lucide-react-native/icons/milk';
import Wheat from 'lucide-react-native/icons/wheat';
import type { ColorName } from '../../theme/tokens';
import type { IconShape } from '../icons/Icon';

export const GROUP_LOOKS: Record<FoodGroup, { icon: IconShape; color: ColorName }> = {
  grains: { icon: Wheat, color: 'carbs' },
  protein: { icon: Drumstick, color: 'plum' },
  vegetables: { icon: Carrot, color: 'mint' },
  fruit: { icon: Apple, color: 'berry' },
  dairy: { icon: Milk, color: 'water' },
};

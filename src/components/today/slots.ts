import type { Slot } from '@topoff/core/schemas/catalog';
import type { MealSlot } from '@topoff/core/schemas/day';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Sandwich from 'lucide-react-native/icons/sandwich';
import Soup from 'lucide-react-native/icons/soup';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Zap from 'lucide-react-native/icons/zap';
import { t } from '../../i18n/i18n';
import type { IconShape } from '../icons/Icon';

export const SLOT_ICONS: Record<Slot, IconShape> = {
  breakfast: Sunrise,
  lunch: Sandwich,
  snack: Zap,
  dinner: Soup,
  recovery: BatteryCharging,
};

/** A rest day has nothing to recover from, so its recovery slot is "Refuel". */
export function slotName({ slot, purpose }: { slot: Slot; purpose?: MealSlot['purpose'] }): string {
  return purpose === 'refuel' ? t('today.refuel') : t(`common.slots.${slot}`);
}

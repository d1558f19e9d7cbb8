import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../services/adapters/ui';

export const haptics: Haptics = {
  step: () => trigger('impactLight'),
  saved: () => trigger('impactMedium'),
  targetMet: () => trigger('notificationSuccess'),
};

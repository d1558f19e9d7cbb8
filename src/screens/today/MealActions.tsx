import { useNavigation } from '@react-navigation/native';
import type { MenuSlot } from '@topoff/core/food/menu';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { SwapSheet } from '../meals/SwapSheet';
import { useLogHelpings } from '../meals/useLogHelpings';
import type { AthleteDay } from './LoadedDay';

interface Props extends AthleteDay {
  slot: MenuSlot;
  plate: boolean;
}

interface ButtonsProps {
  athleteId: string;
  date: string;
  slot: MenuSlot;
  onSwapping(swapping: boolean): void;
}

const Buttons = memo(function ({ athleteId, date, slot, onSwapping }: ButtonsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logHelpings = useLogHelpings(athleteId, date);
  const { target, helpings } = slot;
  const open = () => navigation.navigate('MealDetail', { athleteId, date, slotKey: target.key });

  if (helpings.length === 0) {
    return <Button pill icon={Search} label={t('today.next.find')} onPress={open} />;
  }
  return (
    <Row wrap>
      <Button
        pill
        grow
        icon={Check}
        label={t('today.next.log')}
        onPress={() => logHelpings(target, helpings)}
      />
      {slot.source !== 'assigned' && (
        <Button
          pill
          variant="secondary"
          label={t('meals.swap.action')}
          onPress={() => onSwapping(true)}
        />
      )}
      <IconButton icon={Search} variant="raised" label={t('today.next.other')} onPress={open} />
    </Row>
  );
});

export function MealActions(props: Props) {
  const { athlete, day, slot } = props;
  const [swapping, setSwapping] = useState(false);
  return (
    <>
      <Buttons athleteId={athlete.userId} date={day.date} slot={slot} onSwapping={setSwapping} />
      <SwapSheet {...props} visible={swapping} onClose={() => setSwapping(false)} />
    </>
  );
}

import type { MenuSlot } from '@topoff/core/food/menu';
import { isLongPast } from '@topoff/core/progress/nextMeal';
import Check from 'lucide-react-native/icons/check';
import Search from 'lucide-react-native/icons/search';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CAPPED_SCALE } from '../../theme/typography';
import { Button } from '../Button';
import { Deck } from '../Deck';
import { IconButton } from '../IconButton';
import { LeadCard } from '../LeadCard';
import { WithheldBanner } from '../meals/WithheldBanner';
import { Row } from '../Row';
import { TapArea } from '../TapArea';
import { MealFace, type MealFacts } from './MealFace';

export interface NextMealFacts extends MealFacts {
  /** The day's slots, of which `slot` is the one that leads. */
  menu: readonly MenuSlot[];
}

interface Props extends NextMealFacts {
  /** Without them the card is only to read. */
  actions?: { log(): Promise<void>; swap(): void; open(): void };
}

interface ButtonsProps extends Required<Pick<Props, 'actions'>> {
  empty: boolean;
  assigned: boolean;
}

const ROOMY_WIDTH = 360;

const Buttons = memo(function ({ empty, assigned, actions }: ButtonsProps) {
  const { t } = useTranslation();
  if (empty) {
    return <Button pill icon={Search} label={t('today.next.find')} onPress={actions.open} />;
  }
  return (
    <Row wrap>
      <Button pill grow icon={Check} label={t('today.next.log')} onPress={actions.log} />
      {!assigned && (
        <Button pill variant="secondary" label={t('meals.swap.action')} onPress={actions.swap} />
      )}
      <IconButton
        icon={Search}
        variant="raised"
        label={t('today.next.other')}
        onPress={actions.open}
      />
    </Row>
  );
});

export function NextMealCard({ slot, menu, minute, plate, assignedBy, actions }: Props) {
  // The meals still to come lie ready under this one, so that the buttons stay put between them.
  const toCome = useMemo(
    () => menu.filter(({ target }) => !isLongPast(target.minute - minute)),
    [menu, minute],
  );
  // Large text and a small phone have no room to spare for the tallest of them.
  const { width, fontScale } = useWindowDimensions();
  const roomy = width >= ROOMY_WIDTH && fontScale <= CAPPED_SCALE;
  const alone = actions && roomy && toCome.includes(slot) ? undefined : slot;
  const faces = useMemo(() => {
    const faceOf = (one: MenuSlot) => (
      <TapArea grow onPress={actions?.open}>
        <MealFace slot={one} {...{ minute, plate, assignedBy }} />
      </TapArea>
    );
    return new Map((alone ? [alone] : toCome).map(one => [one.target.key, faceOf(one)]));
  }, [alone, toCome, minute, plate, assignedBy, actions]);

  return (
    <LeadCard testID="lead-card">
      <Deck faces={faces} shown={slot.target.key} testID="lead-meal" />
      {slot.withheld.length > 0 && <WithheldBanner withheld={slot.withheld} />}
      {actions && (
        <Buttons
          empty={slot.helpings.length === 0}
          assigned={slot.source === 'assigned'}
          actions={actions}
        />
      )}
    </LeadCard>
  );
}

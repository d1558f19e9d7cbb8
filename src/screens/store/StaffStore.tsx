import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { Loaded } from '../../components/Loaded';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SetbackSheet, type Setback } from '../../components/store/SetbackSheet';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import { useBilling } from '../../state/useBilling';
import { OfflineBanner } from '../sync/OfflineBanner';
import { HoldingsSection } from './HoldingsSection';

interface Props {
  header: ReactNode;
  onUnlocked(): void;
}

export function StaffStore({ header, onUnlocked }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const { shelf, purchase, restore } = useBilling();
  const setback = useSheet<Setback>();
  const [pickedId, setPickedId] = useState<string>();
  const unlocked = shelf.data?.entitlements.some(({ active }) => active);
  const chosenId = unlocked ? undefined : (pickedId ?? shelf.data?.products[0]?.id);

  async function buy(productId: string) {
    const outcome = await purchase(productId);
    if (outcome === 'purchased') onUnlocked();
    else if (outcome === 'canceled') toast.show(t('store.canceled'));
    else setback.open(outcome);
  }

  async function restorePurchases() {
    if (await restore()) onUnlocked();
    else setback.open('nothingToRestore');
  }

  const footer = (
    <>
      {chosenId && <Button label={t('store.buy')} onPress={() => buy(chosenId)} />}
      <Button variant="quiet" label={t('store.restore')} onPress={restorePurchases} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <OfflineBanner />
      <Loaded from={shelf} heights={[220, 120]}>
        {({ products, entitlements }) => (
          <>
            <HoldingsSection entitlements={entitlements} products={products} />
            {chosenId && (
              <RowGroup label={t('store.choose')} note={t('store.alwaysFree')}>
                {products.map(({ id, period, price }) => (
                  <CheckRow
                    key={id}
                    role="radio"
                    title={t(`store.periods.${period}`)}
                    detail={price ? t(`store.prices.${period}`, { price }) : undefined}
                    value={id === chosenId}
                    onChange={() => setPickedId(id)}
                  />
                ))}
              </RowGroup>
            )}
          </>
        )}
      </Loaded>
      {setback.subject && <SetbackSheet {...setback.props} setback={setback.subject} />}
    </Screen>
  );
}

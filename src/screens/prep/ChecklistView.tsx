import { useNavigation } from '@react-navigation/native';
import Backpack from 'lucide-react-native/icons/backpack';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { LeadCard } from '../../components/LeadCard';
import { Loaded } from '../../components/Loaded';
import {
  checklistText,
  isChecked,
  leftOf,
  type ChecklistGroup,
} from '../../components/prep/checklist';
import { ChecklistGroups } from '../../components/prep/ChecklistGroups';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { formatFacts } from '../../i18n/formatLists';
import { useAdapters } from '../../state/DataProvider';
import type { Loadable } from '../../state/useHeld';
import { OfflineBanner } from '../sync/OfflineBanner';
import type { Household } from './useHousehold';
import { useTicks, type ListKind } from './useTicks';

interface Props {
  kind: ListKind;
  title: string;
  /** The day or days that it covers. */
  period: string;
  summary: string | undefined;
  household: Household;
  list: Loadable<ChecklistGroup[]>;
  controls?: ReactNode;
  emptyActions?: ReactNode;
  /** Under the lead card, and in the shared text, for whoever does the shopping. */
  warning?: string;
}

const ICONS = { packing: Backpack, shopping: ShoppingBasket };

export function ChecklistView({
  kind,
  title,
  period,
  summary,
  household,
  list,
  controls,
  emptyActions,
  warning,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { sharing } = useAdapters();
  const { ticks, today, check, clear } = useTicks(kind);
  const groups = list.data ?? [];
  const lines = groups.flatMap(group => group.lines);
  const total = lines.length;
  const done = lines.filter(line => isChecked(line, ticks)).length;
  const count = t(`prep.${kind}.count`, { done, total });
  const empty = household.athletes.length > 0 ? (`${kind}.empty` as const) : 'nobody';

  function share() {
    const heading = formatFacts([title, household.childName, period]);
    return sharing.text(
      title,
      checklistText(warning ? `${heading}\n${warning}` : heading, leftOf(groups, ticks)),
    );
  }

  return (
    <Screen
      header={
        <StackHeader
          title={title}
          subtitle={household.childName}
          onBack={navigation.goBack}
          action={
            done > 0 && (
              <IconButton
                icon={RotateCcw}
                variant="raised"
                label={t('prep.clear')}
                onPress={() => clear(lines.flatMap(line => line.keys))}
              />
            )
          }
        />
      }
      footer={
        done < total && (
          <Button
            icon={Share}
            label={t(done > 0 ? 'prep.shareRest' : 'prep.share')}
            onPress={share}
          />
        )
      }
    >
      <OfflineBanner />
      {controls}
      {household.picker}
      <Loaded from={list} errorTitle={t('prep.unavailable')}>
        {() =>
          total > 0 ? (
            <>
              <LeadCard
                eyebrow={period}
                title={done < total ? count : t(`prep.${kind}.done`)}
                message={summary}
              >
                <ProgressBar progress={done / total} label={t('prep.progress')} valueText={count} />
              </LeadCard>
              {warning ? <Banner tone="warning" message={warning} /> : null}
              <ChecklistGroups groups={groups} ticks={ticks} today={today} onCheck={check} />
            </>
          ) : (
            <EmptyState
              icon={ICONS[kind]}
              title={t(`prep.${empty}.title`)}
              message={t(`prep.${empty}.message`)}
            >
              {emptyActions}
            </EmptyState>
          )
        }
      </Loaded>
    </Screen>
  );
}

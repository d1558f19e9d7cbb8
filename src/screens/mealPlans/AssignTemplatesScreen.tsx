import { listTemplates } from '@topoff/core/api/mealPlans';
import { getRoster } from '@topoff/core/api/roster';
import { useTranslation } from 'react-i18next';
import { Loaded } from '../../components/Loaded';
import { NoTemplates } from '../../components/mealPlans/NoTemplates';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import type { ScreenProps } from '../../navigation/params';
import { useApiQuery } from '../../state/useApi';
import { usePermissions } from '../../state/usePermissions';
import { TeamGate } from '../store/TeamGate';
import { AssignTemplatesForm } from './AssignTemplatesForm';

export function AssignTemplatesScreen({ navigation, route }: ScreenProps<'AssignTemplates'>) {
  const { t } = useTranslation();
  const roster = useApiQuery(getRoster);
  const templates = useApiQuery(listTemplates);
  const unlocked = usePermissions().can('editTemplates');
  const header = <StackHeader title={t('mealPlans.many.title')} onBack={navigation.goBack} />;

  if (unlocked && roster.data && templates.data?.items.length) {
    return (
      <AssignTemplatesForm
        header={header}
        roster={roster.data}
        templates={templates.data.items}
        openFor={route.params}
      />
    );
  }
  return (
    <Screen header={header}>
      {unlocked ? (
        <Loaded<unknown> from={roster.data ? templates : roster}>
          {() => <NoTemplates onBuild={() => navigation.navigate('EditTemplate')} />}
        </Loaded>
      ) : (
        <TeamGate feature="mealPlans" />
      )}
    </Screen>
  );
}

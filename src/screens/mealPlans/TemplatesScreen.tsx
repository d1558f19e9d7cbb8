import { deleteTemplate, listTemplates } from '@topoff/core/api/mealPlans';
import { DAY_KINDS } from '@topoff/core/schemas/day';
import type { Template } from '@topoff/core/schemas/mealPlan';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { IconButton } from '../../components/IconButton';
import { Loaded } from '../../components/Loaded';
import { NoTemplates } from '../../components/mealPlans/NoTemplates';
import { TemplateRow } from '../../components/mealPlans/TemplateRow';
import { Screen } from '../../components/Screen';
import { SectionLabel } from '../../components/SectionLabel';
import { Stack } from '../../components/Stack';
import { StackHeader } from '../../components/StackHeader';
import { useSheet } from '../../components/useSheet';
import { useToast } from '../../components/useToast';
import type { ScreenProps } from '../../navigation/params';
import { useApiMutation, useApiQuery } from '../../state/useApi';
import { useCatalog } from '../../state/useCatalog';
import { usePermissions } from '../../state/usePermissions';
import { TeamGate } from '../store/TeamGate';
import { OfflineBanner } from '../sync/OfflineBanner';

export function TemplatesScreen({ navigation }: ScreenProps<'Templates'>) {
  const { t } = useTranslation();
  const toast = useToast();
  const catalog = useCatalog().data;
  const templates = useApiQuery(listTemplates);
  const removal = useApiMutation(deleteTemplate);
  const { subject: doomed, ...question } = useSheet<Template>();
  const unlocked = usePermissions().can('editTemplates');
  const hasAny = Boolean(templates.data?.items.length);
  const build = () => navigation.navigate('EditTemplate');

  function assign() {
    // Opened from that form, which still holds its athletes and dates.
    if (navigation.getState().routes.at(-2)?.name === 'AssignTemplates') navigation.goBack();
    else navigation.navigate('AssignTemplates', { athleteIds: [] });
  }

  async function remove({ id }: Template) {
    await removal.run({ params: { id } });
    toast.show(t('mealPlans.templates.deleted'));
  }

  const add = (
    <IconButton
      icon={Plus}
      variant="primary"
      label={t('mealPlans.templates.add')}
      onPress={build}
    />
  );
  return (
    <Screen
      header={
        <StackHeader
          title={t('mealPlans.templates.title')}
          onBack={navigation.goBack}
          action={unlocked && add}
        />
      }
      footer={
        unlocked && hasAny && <Button label={t('mealPlans.templates.assign')} onPress={assign} />
      }
    >
      <OfflineBanner />
      <Loaded from={templates}>
        {({ items }) => (
          <>
            {!unlocked && <TeamGate feature={hasAny ? 'readOnly' : 'mealPlans'} compact={hasAny} />}
            {unlocked && !hasAny && <NoTemplates onBuild={build} />}
            {DAY_KINDS.filter(kind => items.some(one => one.kind === kind)).map(kind => (
              <Stack key={kind} gap="sm">
                <SectionLabel>{t(`mealPlans.kindsPlural.${kind}`)}</SectionLabel>
                {items
                  .filter(template => template.kind === kind)
                  .map(template => (
                    <TemplateRow
                      key={template.id}
                      template={template}
                      catalog={catalog}
                      onPress={() => navigation.navigate('EditTemplate', template)}
                      onDelete={() => question.open(template)}
                    />
                  ))}
              </Stack>
            ))}
          </>
        )}
      </Loaded>
      {doomed && (
        <ConfirmSheet
          {...question.props}
          danger
          title={t('mealPlans.templates.deleteTitle', { name: doomed.name })}
          message={t('mealPlans.templates.deleteHint')}
          confirmLabel={t('common.delete')}
          onConfirm={() => remove(doomed)}
        />
      )}
    </Screen>
  );
}

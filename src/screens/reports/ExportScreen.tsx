import { exportAthleteCsv, exportTeamCsv } from '@topoff/core/api/reports';
import { daysUpTo } from '@topoff/core/progress/trend';
import type { DateRange } from '@topoff/core/schemas/day';
import { EXPORT_KINDS, exportQuerySchema } from '@topoff/core/schemas/report';
import Share from 'lucide-react-native/icons/share';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CheckRow } from '../../components/CheckRow';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormDateField } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { RangePills } from '../../components/reports/RangePills';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import type { ScreenProps } from '../../navigation/params';
import { useAdapters } from '../../state/DataProvider';
import { useApi } from '../../state/useApi';
import { useToday } from '../../state/useAthlete';
import { useSendAll } from '../../state/useSendAll';
import { AthleteHeader } from '../athlete/AthleteHeader';
import { OfflineBanner } from '../sync/OfflineBanner';
import { TeamHeader } from '../teams/TeamHeader';

const regionalDecimal = () => ((1.5).toLocaleString().includes(',') ? 'comma' : 'point');

export function ExportScreen({ route: { params } }: ScreenProps<'Export'>) {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const api = useApi();
  const sendAll = useSendAll();
  const ofTeam = 'teamId' in params;
  const id = ofTeam ? params.teamId : params.athleteId;
  const today = useToday(ofTeam ? undefined : id);
  const { control, submit, setValue } = useSchemaForm({
    schema: exportQuerySchema,
    defaultValues: { ...daysUpTo(today, 7), kind: 'totals', decimal: regionalDecimal() },
    async onSubmit(query) {
      // The server makes the file, so it must first have what a parent logged on this phone.
      await sendAll();
      await sharing.file(
        await api(ofTeam ? exportTeamCsv : exportAthleteCsv, { params: { id }, query }),
      );
    },
  });
  const [from, to, kind, decimal] = useWatch({ control, name: ['from', 'to', 'kind', 'decimal'] });

  function setRange(range: DateRange) {
    setValue('from', range.from);
    setValue('to', range.to, { shouldValidate: true });
  }

  const title = t('reports.export.title');
  return (
    <Screen
      gap="lg"
      header={
        ofTeam ? (
          <TeamHeader teamId={id} title={title} />
        ) : (
          <AthleteHeader athleteId={id} title={title} />
        )
      }
      footer={<Button icon={Share} label={t('reports.export.share')} onPress={submit} />}
    >
      <OfflineBanner />
      <RangePills today={today} value={{ from, to }} onChange={setRange} />
      <FieldRow>
        {(['from', 'to'] as const).map(name => (
          <FormDateField
            key={name}
            grow
            control={control}
            name={name}
            label={t(`reports.export.${name}`)}
            today={today}
            maxDate={today}
          />
        ))}
      </FieldRow>
      <RowGroup label={t('reports.export.contents')}>
        {EXPORT_KINDS.map(choice => (
          <CheckRow
            key={choice}
            role="radio"
            title={t(`reports.export.kinds.${choice}.title`)}
            subtitle={t(`reports.export.kinds.${choice}.hint`)}
            value={choice === kind}
            onChange={() => setValue('kind', choice)}
          />
        ))}
      </RowGroup>
      <RowGroup note={t('reports.export.care')}>
        <SwitchRow
          title={t('reports.export.commas')}
          subtitle={t('reports.export.commasHint')}
          value={decimal === 'comma'}
          onChange={on => setValue('decimal', on ? 'comma' : 'point')}
        />
      </RowGroup>
    </Screen>
  );
}

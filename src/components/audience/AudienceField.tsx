import type { Audience } from '@topoff/core/schemas/audience';
import type { Roster } from '@topoff/core/schemas/roster';
import { membersOf } from '@topoff/core/staff/audience';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ChoiceBox } from '../forms/ChoiceBox';
import { Field, type FieldProps } from '../forms/Field';
import { Sheet } from '../Sheet';
import { useSheet } from '../useSheet';
import { AudienceList } from './AudienceList';
import { namesText } from './wording';

interface Props extends FieldProps {
  roster: Pick<Roster, 'items' | 'teams'>;
  value: Audience;
  onChange(value: Audience): void;
}

/** Picks some athletes, or one team. */
export function AudienceField({ roster, value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const names = membersOf(roster.items, value).map(row => row.displayName);
  const count = names.length;
  const team = roster.teams.find(({ id }) => id === value.teamId);
  const chosen = team ? t('messages.audience.team', { name: team.name, count }) : namesText(names);

  function choose(audience: Audience) {
    onChange(audience);
    if (audience.teamId) sheet.props.onClose();
  }

  return (
    <Field {...field}>
      <ChoiceBox
        label={field.label}
        icon={Users}
        text={chosen}
        placeholder={t('messages.audience.choose')}
        invalid={!!field.error}
        onPress={sheet.open}
      />
      <Sheet
        scroll={false}
        {...sheet.props}
        title={t('messages.audience.choose')}
        subtitle={t('messages.audience.chosen', { count })}

        footer={<Button label={t('common.done')} onPress={sheet.props.onClose} />}
      >
        <AudienceList roster={roster} value={value} onChange={choose} />
      </Sheet>
    </Field>
  );
}

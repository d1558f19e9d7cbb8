import type { Audience } from '@topoff/core/schemas/audience';
import type { Roster } from '@topoff/core/schemas/roster';
import { membersOf } from '@topoff/core/staff/audience';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../Button';
import { Field, type FieldProps } from '../Field';
import { Icon } from '../icons/Icon';
import { inputStyles } from '../inputStyles';
import { Sheet } from '../Sheet';
import { Tappable } from '../Tappable';
import { Text } from '../Text';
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
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);
  const names = membersOf(roster.items, value).map(row => row.displayName);
  const count = names.length;
  const team = roster.teams.find(({ id }) => id === value.teamId);
  const chosen = team ? t('messages.audience.team', { name: team.name, count }) : namesText(names);
  const text = chosen || t('messages.audience.choose');

  function choose(audience: Audience) {
    onChange(audience);
    if (audience.teamId) close();
  }

  return (
    <Field {...field}>
      <Tappable
        aria-label={t('common.labeled', { label: field.label, value: text })}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[inputStyles.box, !!field.error && inputStyles.invalid]}
      >
        <Text variant="input" style={inputStyles.chosen} grow color={chosen ? 'text' : 'secondary'}>
          {text}
        </Text>
        <Icon icon={Users} color="secondary" size={18} />
      </Tappable>
      <Sheet
        scroll={false}
        visible={open}
        title={t('messages.audience.choose')}
        subtitle={t('messages.audience.chosen', { count })}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        <AudienceList roster={roster} value={value} onChange={choose} />
      </Sheet>
    </Field>
  );
}

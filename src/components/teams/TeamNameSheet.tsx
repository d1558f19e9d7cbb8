import { teamInputSchema } from '@topoff/core/schemas/team';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormFields';
import { useSchemaForm } from '../forms/useSchemaForm';
import { Sheet } from '../Sheet';

interface Props {
  visible: boolean;
  /** Left out for a new team. */
  name?: string;
  onSave(name: string): unknown;
  onClose(): void;
  onClosed?(): void;
}

export function TeamNameSheet({ name = '', onSave, ...sheet }: Props) {
  const { t } = useTranslation();
  const { control, submit, saving, dirty } = useSchemaForm({
    schema: teamInputSchema,
    defaultValues: { name },
    async onSubmit(team) {
      await onSave(team.name);
      sheet.onClose();
    },
  });
  return (
    <Sheet
      {...sheet}
      title={t(name ? 'teams.rename' : 'teams.create')}
      dirty={dirty}
      footer={
        <Button
          label={t(name ? 'common.save' : 'teams.name.create')}
          busy={saving}
          onPress={submit}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('teams.name.label')}
        hint={t('teams.name.hint')}
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={submit}
      />
    </Sheet>
  );
}

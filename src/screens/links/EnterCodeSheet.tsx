import { useNavigation } from '@react-navigation/native';
import { acceptCode, previewCode } from '@topoff/core/api/links';
import { codeEntrySchema, type Accepted, type CodePreview } from '@topoff/core/schemas/link';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { credentialInputs } from '../../components/auth/credentialInputs';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/forms/FormFields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { OfferDetails } from '../../components/links/OfferDetails';
import { Sheet } from '../../components/Sheet';
import { useToast } from '../../components/useToast';
import { useUser } from '../../state/useAccount';
import { useApi, useApiMutation } from '../../state/useApi';
import { space } from '../../theme/tokens';
import { typography } from '../../theme/typography';

interface Props {
  visible: boolean;
  /** The child whom a guardian is entering the code for. */
  childId?: string;
  onClose(): void;
}

interface Entry {
  code: string;
  offer: CodePreview;
  athleteId?: string;
  accepted?: Accepted;
}

const BLANK = { code: '' };

const namesIn = ({ athleteName, from, teamName }: CodePreview) => ({
  name: athleteName ?? from.displayName,
  team: teamName ?? '',
});

/** Takes a code of any kind, shows what it stands for, and only then accepts it. */
export function EnterCodeSheet({ childId, ...sheet }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const isAthlete = useUser().role === 'athlete';
  const api = useApi();
  const acceptance = useApiMutation(acceptCode);
  const [entry, setEntry] = useState<Entry>();
  const { control, submit, saving, reset } = useSchemaForm({
    schema: codeEntrySchema,
    defaultValues: BLANK,
    async onSubmit({ code }) {
      const offer = await api(previewCode, { body: { code } });
      const child = offer.children.find(({ id }, _, all) => id === childId || all.length === 1);
      setEntry({ code, offer, athleteId: child?.id });
    },
  });

  async function accept({ code, offer, athleteId }: Entry) {
    const accepted = await acceptance.run({ body: { code, athleteId } });
    setEntry({ code, offer, athleteId, accepted });
    sheet.onClose();
    toast.show(
      offer.needsApproval
        ? t('links.enter.asked')
        : t(`links.enter.accepted.${offer.effect}`, namesIn(offer)),
    );
  }

  function finish() {
    if (entry?.accepted?.kind === 'colleague') {
      navigation.navigate('Team', { teamId: entry.accepted.teamId });
    }
    setEntry(undefined);
    reset(BLANK);
  }

  if (!entry) {
    return (
      <Sheet
        {...sheet}
        title={t('links.enter.action')}
        onClosed={finish}
        footer={<Button label={t('common.continue')} busy={saving} onPress={submit} />}
      >
        <FormTextField
          control={control}
          name="code"
          label={t('links.enter.label')}
          hint={t('links.enter.hint')}
          {...credentialInputs.code}
          autoFocus
          returnKeyType="go"
          onSubmitEditing={submit}
          style={styles.code}
        />
      </Sheet>
    );
  }

  const { offer } = entry;
  const asksParent = isAthlete && offer.needsApproval;
  return (
    <Sheet
      {...sheet}
      title={t(`links.enter.titles.${offer.effect}`, namesIn(offer))}
      onClosed={finish}
      footer={
        <Button
          label={t(asksParent ? 'links.enter.ask' : `links.enter.accept.${offer.effect}`)}
          onPress={() => accept(entry)}
        />
      }
    >
      <OfferDetails
        offer={offer}
        childId={entry.athleteId}
        onPickChild={athleteId => setEntry({ ...entry, athleteId })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: typography.value.fontSize,
    fontWeight: typography.value.fontWeight,
    letterSpacing: space.xs,
    paddingVertical: space.md,
    textAlign: 'center',
  },
});

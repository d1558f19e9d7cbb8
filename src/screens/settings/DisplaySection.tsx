import type { Athlete } from '@topoff/core/schemas/profile';
import type { Units } from '@topoff/core/units';
import Ruler from 'lucide-react-native/icons/ruler';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { UnitSegments } from '../../components/profile/UnitSegments';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { useToast } from '../../components/useToast';
import { errorText } from '../../i18n/errorText';
import { useUser } from '../../state/useAccount';
import { useJournalActions } from '../../state/useJournal';
import { usePreference, useUnits } from '../../state/usePreferences';
import { space } from '../../theme/tokens';
import { PlateViewRow } from './PlateViewRow';

/** An athlete's choices are part of their profile. Anyone else's stay on this phone. */
export function DisplaySection({ athlete }: { athlete?: Athlete }) {
  const { t } = useTranslation();
  const toast = useToast();
  const units = useUnits();
  const [, changePreference] = usePreference('units');
  const { editProfile } = useJournalActions(useUser().id);

  function choose(chosen: Units) {
    if (chosen === units) return;
    const saved = athlete ? editProfile({ units: chosen }) : changePreference(() => chosen);
    saved.catch(error => toast.error(errorText(error)));
  }

  return (
    <RowGroup label={t('settings.groups.display')}>
      {athlete && <PlateViewRow athlete={athlete} />}
      <View style={styles.units}>
        <SettingsRow
          icon={Ruler}
          color="carbs"
          title={t('profile.units')}
          value={t(`settings.unitExamples.${units}`)}
        />
        <UnitSegments value={units} onChange={choose} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({ units: { paddingBottom: space.md } });

import { useNavigation } from '@react-navigation/native';
import type { Athlete } from '@topoff/core/schemas/profile';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { DIALS, dialWords } from '../../components/adjustments/dials';
import { adjustedByText } from '../../components/adjustments/wording';
import { RowGroup } from '../../components/RowGroup';
import { SettingsRow } from '../../components/SettingsRow';
import { usePermissions } from '../../state/usePermissions';
import { useUnits } from '../../state/usePreferences';

/** What a dietitian has changed, for every linked adult, and a dietitian's way to change it. */
export function AdjustmentsSection({ athlete }: { athlete: Athlete }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const units = useUnits();
  const { userId: athleteId, adjustments, adjustedBy } = athlete;
  const mayAdjust = usePermissions({ athleteId }).can('adjustTargets');
  if (!adjustments && !mayAdjust) return null;

  return (
    <RowGroup
      label={t(adjustments ? 'adjustments.sectionAdjusted' : 'adjustments.section')}
      note={adjustedByText(adjustedBy)}
    >
      {DIALS.map(dial => {
        const value = adjustments && dial.read(adjustments);
        const { label, hint } = dialWords(dial, units);
        return value ? (
          <SettingsRow
            key={dial.key}
            title={label}
            subtitle={hint}
            value={dial.format(value, units)}
          />
        ) : null;
      })}
      {mayAdjust && (
        <SettingsRow
          icon={SlidersHorizontal}
          title={t('adjustments.title')}
          subtitle={adjustments ? undefined : t('adjustments.onDefaults')}
          onPress={() => navigate('Adjustments', { athleteId })}
        />
      )}
    </RowGroup>
  );
}

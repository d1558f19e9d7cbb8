import { UNIT_SYSTEMS, type Units } from '@topoff/core/units';
import { useTranslation } from 'react-i18next';
import { Segments } from '../Segments';

export function UnitSegments(props: { value: Units; onChange(units: Units): void }) {
  const { t } = useTranslation();
  const options = UNIT_SYSTEMS.map(value => ({ value, label: t(`profile.unitSystems.${value}`) }));
  return <Segments {...props} label={t('profile.units')} options={options} />;
}

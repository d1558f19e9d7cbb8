import { PIN_STARTS, type Pin } from '@topoff/core/plan/routine';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { formatTime, formatWeekdays } from '../../i18n/formatDates';
import { LeadCard } from '../LeadCard';
import { ListRow } from '../ListRow';
import { Pill } from '../Pill';
import { Row } from '../Row';
import { SLOT_ICONS, slotName } from '../today/slots';
import { useSheet } from '../useSheet';
import { PinSheet, type PinEdit } from './PinSheet';

interface Props {
  pins: readonly Pin[];
  onChange(pins: Pin[]): void;
}

const STARTS = ['schoolLunch', 'familyDinner', 'lateBreakfast'] as const;
const BLANK: Pin = { ...PIN_STARTS.schoolLunch, weekdays: [] };

export function PinsCard({ pins, onChange }: Props) {
  const { t } = useTranslation();
  const sheet = useSheet<PinEdit>();
  const add = (title: string, pin: Pin) => sheet.open({ title, pin, others: pins });
  const edit = (pin: Pin) =>
    sheet.open({
      title: slotName(pin),
      pin,
      others: pins.filter(other => other !== pin),
      pinned: true,
    });
  const starts = STARTS.filter(name => !pins.some(({ slot }) => slot === PIN_STARTS[name].slot));

  return (
    <LeadCard eyebrow={t('routine.pins.label')} message={t('routine.pins.message')}>
      {pins.map(pin => (
        <ListRow
          key={`${pin.slot}${pin.weekdays.join()}`}
          icon={SLOT_ICONS[pin.slot]}
          title={slotName(pin)}
          subtitle={formatWeekdays(pin.weekdays)}
          value={formatTime(pin.time)}
          onPress={() => edit(pin)}
        />
      ))}
      <Row wrap>
        {starts.map(name => {
          const label = t(`routine.pins.starts.${name}`);
          return (
            <Pill
              key={name}
              icon={Plus}
              label={label}
              onPress={() => add(label, PIN_STARTS[name])}
            />
          );
        })}
        <Pill
          icon={Plus}
          label={t('routine.pins.starts.other')}
          onPress={() => add(t('routine.pins.sheet'), BLANK)}
        />
      </Row>
      {sheet.subject && (
        <PinSheet key={sheet.key} {...sheet.props} {...sheet.subject} onChange={onChange} />
      )}
    </LeadCard>
  );
}

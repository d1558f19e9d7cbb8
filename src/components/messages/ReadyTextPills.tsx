import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import Droplet from 'lucide-react-native/icons/droplet';
import Heart from 'lucide-react-native/icons/heart';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Pills } from '../forms/Pills';
import { useToast } from '../useToast';
import { wordsFor, type ReadyText } from './readyTexts';

type Words = ReturnType<typeof wordsFor>;

interface Props {
  texts: readonly ReadyText[];
  value: Words;
  onChange(words: Words): void;
}

const ICONS = {
  water: Droplet,
  fuel: Zap,
  recovery: BatteryCharging,
  enough: Utensils,
  log: Pencil,
  checkIn: MessageCircle,
  praise: Star,
  proud: Heart,
  luck: Star,
  bottle: Droplet,
  snack: Zap,
};

export function ReadyTextPills({ texts, value, onChange }: Props) {
  const { t } = useTranslation();
  const toast = useToast();
  const chosen = texts.find(text => {
    const { title, body } = wordsFor(text);
    return title === value.title && body === value.body;
  });

  function choose(text: ReadyText) {
    onChange(wordsFor(text));
    if (!chosen && (value.title || value.body)) {
      toast.show(t('messages.compose.replaced'), { onUndo: () => onChange(value) });
    }
  }

  return (
    <Pills
      scroll
      label={t('messages.compose.ready')}
      options={texts.map(text => ({
        value: text,
        icon: ICONS[text],
        label: t(`messages.ready.${text}.label`),
      }))}
      value={chosen}
      onChange={choose}
    />
  );
}

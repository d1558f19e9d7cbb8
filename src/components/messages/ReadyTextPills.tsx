import { useTranslation } from 'react-i18next';
import { Pills } from '../Pills';
import { useToast } from '../useToast';
import { wordsFor, type ReadyText } from './readyTexts';

type Words = ReturnType<typeof wordsFor>;

interface Props {
  texts: readonly ReadyText[];
  value: Words;
  onChange(words: Words): void;
}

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
      label={t('messages.compose.ready')}
      options={texts.map(text => ({ value: text, label: t(`messages.ready.${text}.label`) }))}
      value={chosen}
      onChange={choose}
    />
  );
}

import { CONTENTS, type Content } from '@topoff/core/schemas/catalog';
import { useTranslation } from 'react-i18next';
import { MultiPills } from '../forms/MultiPills';

interface Props {
  /** Null until something is picked: only "None of these" says that a food is free of them all. */
  value: Content[] | null;
  onChange(value: Content[] | null): void;
  error?: string;
}

type Answer = Content | 'none';

export function ContentsField({ value, onChange, error }: Props) {
  const { t } = useTranslation();
  const saidNone = value?.length === 0;

  function answer(picked: Answer[]) {
    const contents = picked.filter(content => content !== 'none');
    if (picked.includes('none') && !saidNone) onChange([]);
    else onChange(contents.length > 0 ? contents : null);
  }

  return (
    <MultiPills<Answer>
      label={t('myFoods.food.contains')}
      hint={t('myFoods.food.containsHint')}
      options={[
        { value: 'none', label: t('myFoods.food.none') },
        ...CONTENTS.map(content => ({ value: content, label: t(`common.allergens.${content}`) })),
      ]}
      value={saidNone ? ['none'] : (value ?? [])}
      onChange={answer}
      error={error}
    />
  );
}

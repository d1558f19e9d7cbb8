import { conflictsOf, type Conflict, type Restrictions } from '@topoff/core/food/restrictions';
import type { Serving } from '@topoff/core/schemas/logs';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../ConfirmSheet';
import { ListRow } from '../ListRow';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { useSheet } from '../useSheet';
import { ProblemChips } from './ProblemChips';

interface Question {
  doubts: { name: string; conflicts: Conflict[] }[];
  log(): unknown;
}

/** Logs at once what suits the athlete, and asks about anything else. Mount `askSheet`. */
export function useAskFirst(eater: Restrictions) {
  const { t } = useTranslation();
  const { subject: question, open, props } = useSheet<Question>();

  function askFirst(items: readonly Pick<Serving, 'name' | 'contains'>[], log: () => unknown) {
    const doubts = items
      .map(({ name, contains }) => ({ name, conflicts: conflictsOf(contains, eater) }))
      .filter(({ conflicts }) => conflicts.length > 0);
    return doubts.length > 0 ? open({ doubts, log }) : log();
  }

  const askSheet = question && (
    <ConfirmSheet
      {...props}
      danger
      title={t('meals.ask.title')}
      confirmLabel={t('meals.ask.confirm')}
      cancelLabel={t('meals.ask.cancel')}
      onConfirm={question.log}
    >
      <Stack gap="sm">
        {question.doubts.map(({ name, conflicts }, index) => (
          <ListRow key={index} title={name}>
            <ProblemChips problems={conflicts} />
          </ListRow>
        ))}
      </Stack>
      <Text color="soft">{t('meals.checkPacket')}</Text>
    </ConfirmSheet>
  );

  return { askFirst, askSheet };
}

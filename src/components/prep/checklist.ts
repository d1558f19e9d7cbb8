import { t } from '../../i18n/i18n';

export interface ChecklistLine {
  /** One for each athlete who needs it. The line is checked once they all are. */
  keys: string[];
  title: string;
  /** A short amount, opposite the title. */
  detail?: string;
  /** A longer one, or a warning, under it. */
  subtitle?: string;
}

export interface ChecklistGroup {
  /** The athlete's name, where a list keeps several athletes' things apart. */
  owner?: string;
  label: string;
  lines: ChecklistLine[];
}

/** The date on which each key was checked off. */
export type Ticks = Record<string, string>;

export const isChecked = (line: ChecklistLine, ticks: Ticks) =>
  line.keys.every(key => key in ticks);

export const leftOf = (groups: readonly ChecklistGroup[], ticks: Ticks) =>
  groups
    .map(group => ({ ...group, lines: group.lines.filter(line => !isChecked(line, ticks)) }))
    .filter(group => group.lines.length > 0);

function lineText({ title, detail, subtitle }: ChecklistLine): string {
  const amount = [detail, subtitle].filter(Boolean).join('. ');
  return `- ${amount ? t('common.labeled', { label: title, value: amount }) : title}`;
}

/** Says whose it is at the first of each owner's groups. */
export const newOwnerAt = (groups: readonly ChecklistGroup[], index: number) =>
  groups[index]?.owner === groups[index - 1]?.owner ? undefined : groups[index]?.owner;

export function checklistText(heading: string, groups: readonly ChecklistGroup[]): string {
  const paragraphs = groups.flatMap(({ label, lines }, index) => [
    newOwnerAt(groups, index),
    [label, ...lines.map(lineText)].join('\n'),
  ]);
  return [heading, ...paragraphs].filter(Boolean).join('\n\n');
}

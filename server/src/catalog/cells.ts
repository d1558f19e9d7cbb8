import { CONTENTS, type Content } from '@topoff/core/schemas/catalog';
import { parseTypedNumber } from '@topoff/core/typedInput';
import { z } from 'zod';

const MAX_LIST_LENGTH = 30;
const MAX_NUMBER_LENGTH = 30;
const MAX_INGREDIENT_GRAMS = 2000;

const INGREDIENT = /^([^\s:]+)(?: |: ?)(\S+?) ?g?$/i;

const saying = (message: (value: string) => string) => ({
  error: (issue: { input?: unknown }) => message(String(issue.input).slice(0, 60)),
  abort: true,
});

const filled = z.string().min(
  1,
  saying(() => 'the cell is empty'),
);

export const optionalTextCell = (maxLength: number, cell = z.string()) =>
  cell.max(
    maxLength,
    saying(() => `the text is over ${maxLength} characters`),
  );

export const textCell = (maxLength: number) => optionalTextCell(maxLength, filled);

export const idCell = textCell(60)
  .toLowerCase()
  .regex(
    /^[a-z0-9][a-z0-9-]*$/,
    saying(id => `"${id}" may only have a to z, digits and hyphens`),
  );

export const usdaCodeCell = z.string().regex(
  /^(\d{8})?$/,
  saying(code => `"${code}" is not an 8-digit USDA food code`),
);

/** A spreadsheet's scientific format. */
const SCIENTIFIC = /^\d([.,]\d+)?e[+-]?\d+$/i;

export function numberCell(min: number, max: number) {
  // "22.845" can only be a decimal as a share of 100, but "1,250" kcal may well be a slip.
  const plausible = max <= 100 ? { min, max } : undefined;
  const outOfRange = saying(value => `${value} is not between ${min} and ${max}`);
  return textCell(MAX_NUMBER_LENGTH)
    .transform((text, context) => {
      if (SCIENTIFIC.test(text)) return Number(text.replace(',', '.'));
      const typed = parseTypedNumber(text, plausible);
      if ('value' in typed) return typed.value;
      context.addIssue(
        typed.problem === 'ambiguous'
          ? `"${text}" could be thousands or a decimal. Write ${text.replace(/[.,]/, '')}, or round to two decimals`
          : `"${text}" is not a plain number such as 12.5`,
      );
      return z.NEVER;
    })
    .pipe(z.number().min(min, outOfRange).max(max, outOfRange));
}

export const percentCell = z
  .string()
  .transform(text => text.replace(/ ?%$/, ''))
  .pipe(numberCell(0, 100))
  .refine(
    Number.isInteger,
    saying(value => `${value} is not a whole number from 0 to 100`),
  );

export const listCell = <Entry>(entry: z.ZodType<Entry, string>, separator = /[,;|]/) =>
  z
    .string()
    .transform(text =>
      text
        .split(separator)
        .map(part => part.trim())
        .filter(Boolean),
    )
    .refine(
      parts => parts.length <= MAX_LIST_LENGTH,
      saying(() => `the list has over ${MAX_LIST_LENGTH} entries`),
    )
    .pipe(z.array(entry));

export const choiceCell = <const Choices extends readonly string[]>(choices: Choices) =>
  filled.transform((text, context): Choices[number] => {
    const choice = text.toLowerCase().replace(/[ -]/g, '_');
    if (!choices.includes(choice)) {
      context.addIssue(`"${text.slice(0, 60)}" is not one of ${choices.join(', ')}`);
    }
    return choice;
  });

/** `none` is a checked, empty list. An empty cell is unknown, which never counts as safe. */
export const contentsCell = listCell(choiceCell([...CONTENTS, 'none']))
  .refine(
    labels => labels.length === 1 || !labels.includes('none'),
    '"none" cannot stand beside another label',
  )
  .transform((labels): Content[] | null => {
    if (labels.length === 0) return null;
    const all = new Set(labels);
    if (all.has('wheat')) all.add('gluten');
    if (all.has('pork')) all.add('meat');
    return CONTENTS.filter(content => all.has(content));
  });

const ingredientEntry = z
  .string()
  .regex(
    INGREDIENT,
    saying(text => `"${text}" is not a food id and grams, as in "banana 120 + honey 10"`),
  )
  .transform(text => {
    const [, foodId = '', grams = ''] = INGREDIENT.exec(text) ?? [];
    return { foodId, grams };
  })
  .pipe(z.object({ foodId: idCell, grams: numberCell(0.1, MAX_INGREDIENT_GRAMS) }));

export const recipeCell = listCell(ingredientEntry, /[+;|]|,(?!\d)/).superRefine(
  (ingredients, context) => {
    if (ingredients.length === 0) context.addIssue('a meal needs at least one ingredient');
    const ids = ingredients.map(ingredient => ingredient.foodId);
    const repeated = ids.find((id, at) => ids.indexOf(id) !== at);
    if (repeated) context.addIssue(`"${repeated}" is listed twice`);
  },
);

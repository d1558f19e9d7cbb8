import type { z } from 'zod';

const TYPES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  int: 'a whole number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};

const UNITS: Record<string, string> = { string: 'character', array: 'item' };

function bound(side: string, limit: number | bigint, origin: string): string {
  const unit = UNITS[origin];
  return unit
    ? `must have ${side} ${limit} ${unit}${limit === 1 ? '' : 's'}`
    : `must be ${side} ${limit}`;
}

function causeOf(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) {
    return 'is missing';
  }
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPES[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be one of ${issue.values.join(', ')}`;
    case 'invalid_union':
      return "isn't one of the choices";
    case 'too_small':
      return bound('at least', issue.minimum, issue.origin);
    case 'too_big':
      return bound('at most', issue.maximum, issue.origin);
    default:
      return "isn't written in the right form";
  }
}

/** Parse options that word what a schema has no sentence of its own for: `"slot" is missing.` */
export const NAMING_THE_FIELD = {
  error: (issue: z.core.$ZodRawIssue) =>
    `${issue.path?.length ? `"${issue.path.join('.')}"` : 'The body'} ${causeOf(issue)}.`,
};

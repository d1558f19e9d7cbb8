import { z } from 'zod';
import { NAMING_THE_FIELD } from './issueWording';

/** Messages by the dotted path of the field that they concern. */
export type FieldMessages = Record<string, string>;

/** A request that the rules turn down. The server sends it as the error reply; the app shows it. */
export class Refusal extends Error {
  readonly status: number;
  readonly code: string;
  readonly fields: FieldMessages | undefined;

  constructor(status: number, code: string, message: string, fields?: FieldMessages) {
    super(message);
    this.name = 'Refusal';
    this.status = status;
    this.code = code;
    this.fields = fields;
  }
}

export const errorReplySchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

/** A form shows it beside that field. */
export const fieldRefusal = (status: number, field: string, code: string, message: string) =>
  new Refusal(status, code, message, { [field]: message });

export const invalidField = (field: string, code: string, message: string) =>
  fieldRefusal(400, field, code, message);

export const notFound = (what: string) =>
  new Refusal(404, 'not_found', `That ${what} doesn't exist any more.`);

export function invalidInput(issues: readonly { path: PropertyKey[]; message: string }[]): Refusal {
  const fields: FieldMessages = {};
  for (const { path, message } of issues.slice(0, 20)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  return new Refusal(400, 'invalid_input', [...new Set(Object.values(fields))].join(' '), fields);
}

export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  // Compiling the schema would hold up a tap for longer than it ever saves on single inputs.
  const result = schema.safeParse(input, { ...NAMING_THE_FIELD, jitless: true });
  if (!result.success) {
    throw invalidInput(result.error.issues);
  }
  return result.data;
}

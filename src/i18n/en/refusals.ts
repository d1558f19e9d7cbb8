/** Wording by refusal code. A code that is not here shows the refusal's own message. */
export const refusals = {} as const;

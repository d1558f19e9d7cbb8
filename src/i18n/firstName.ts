/** What a family calls its own. */
export const firstName = (name: string) => name.replace(/\s.*/, '');

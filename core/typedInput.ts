export type TypedNumber = { value: number } | { problem: 'empty' | 'not_a_number' | 'ambiguous' };

/**
 * Reads a number as people type it, with a decimal point or comma. "1,250" could mean two
 * things, so it is taken only when just one of them lies in `plausible`.
 */
export function parseTypedNumber(
  typed: string,
  plausible: { min: number; max: number } = { min: -Infinity, max: Infinity },
): TypedNumber {
  const compact = typed.trim().replace(/(\d)\s(?=\d{3}\b)/g, '$1');
  if (compact === '') {
    return { problem: 'empty' };
  }
  if (!/^[+-]?(\d+[.,]?\d*|[.,]\d+)$/.test(compact)) {
    return { problem: 'not_a_number' };
  }
  const asDecimal = Number(compact.replace(',', '.'));
  if (!/^[1-9]\d{0,2}[.,]\d{3}$/.test(compact)) {
    return { value: asDecimal };
  }
  const asThousands = Number(compact.replace(/[.,]/, ''));
  const fitting = [asDecimal, asThousands].filter(n => n >= plausible.min && n <= plausible.max);
  return fitting.length === 2 ? { problem: 'ambiguous' } : { value: fitting[0] ?? asThousands };
}

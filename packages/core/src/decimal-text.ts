const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
// "1,000" is 1 or 1000 depending on the typist, and no field needs three decimal places.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a typed non-negative number with a decimal point or comma; `null` when it is not one. */
export function parseDecimal(text: string): number | null {
  const trimmedText = text.trim();
  if (!DECIMAL_PATTERN.test(trimmedText) || AMBIGUOUS_PATTERN.test(trimmedText)) return null;
  return Number(trimmedText.replace(',', '.'));
}

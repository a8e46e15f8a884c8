/** Returns "1 day" or "3 days". Hermes has no `Intl.PluralRules`, and the text is English. */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

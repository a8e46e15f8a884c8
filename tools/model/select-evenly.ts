/** Returns at most `maxCount` of `elements`, at equal intervals. */
export function selectEvenly<Element>(elements: readonly Element[], maxCount: number): Element[] {
  const interval = Math.ceil(elements.length / maxCount);
  return elements.filter((_, index) => index % interval === 0);
}

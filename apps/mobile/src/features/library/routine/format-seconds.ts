const SECONDS_PER_MINUTE = 60;

/** Returns "0:45" or "12:00", rounded up as a countdown is. */
export function formatSeconds(seconds: number): string {
  const wholeSeconds = Math.ceil(seconds);
  const secondsText = String(wholeSeconds % SECONDS_PER_MINUTE).padStart(2, '0');
  return `${Math.floor(wholeSeconds / SECONDS_PER_MINUTE)}:${secondsText}`;
}

const MINUTES_PER_HOUR = 60;

/** Returns "45 min", "7 h" or "7 h 5 min". */
export function formatDuration(minutes: number): string {
  const hours = Math.floor(Math.round(minutes) / MINUTES_PER_HOUR);
  const remainder = Math.round(minutes) % MINUTES_PER_HOUR;
  if (hours === 0) return `${remainder} min`;
  return remainder === 0 ? `${hours} h` : `${hours} h ${remainder} min`;
}

/** Hours are optional, and so is the fraction, which people separate with a comma, a stop or a colon. */
export const CLOCK = String.raw`-?(?:\d{1,3}:)?\d{1,3}: ?\d{1,2}(?:[.,:] ?\d{1,9})?`;

export function parseClock(clock: string): number {
  if (clock.startsWith('-')) return 0;
  const [whole = '', decimals] = clock.replaceAll(' ', '').split(/[.,]/);
  const fields = whole.split(':');
  const fraction = decimals ?? fields[3] ?? '0';
  const seconds = fields.slice(0, 3).reduce((total, field) => total * 60 + Number(field), 0);
  return Math.round((seconds + Number(`0.${fraction}`)) * 1000);
}

export function formatClock(ms: number): string {
  return new Date(ms).toISOString().slice(11, 23);
}

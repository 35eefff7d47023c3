const TITLES: Record<string, string> = { Mr: 'Mister', Mrs: 'Missus', Ms: 'Miz', Dr: 'Doctor' };
const CURRENCIES: Record<string, string> = { $: 'dollar', '£': 'pound', '€': 'euro' };

export function isTitle(token: string): boolean {
  return Object.hasOwn(TITLES, token);
}

/** Respells the tokens that eSpeak would read as symbols or plain numbers. */
export function spokenForm(token: string): string {
  if (isTitle(token)) return TITLES[token]!;
  return token
    .replaceAll('’', "'")
    .replace(/^(?:[A-Za-z]\.){2,}$/, (initials) => initials.toUpperCase().split('.').slice(0, -1).join('-'))
    .replace(/^(1[1-9]|20(?!0))(\d\d)(s?)$/, (_, century: string, year: string, plural: string) => {
      return `${century} ${pairOfDigits(year, 'hundred')}${plural}`;
    })
    .replace(/^(\d\d?):(\d\d)$/, (_, hour: string, minutes: string) => {
      return `${hour} ${pairOfDigits(minutes, "o'clock")}`;
    })
    .replace(/^([$£€])([\d,]+)(?:\.(\d\d))?$/, (_, sign: string, whole: string, cents = '') => {
      return `${whole} ${CURRENCIES[sign]}${whole === '1' ? '' : 's'} ${Number(cents) || ''}`.trim();
    })
    .replace(/(?<=\d),(?=\d)/g, '')
    .replace(/(?<=\d)\.(\d+)/, (_, decimals: string) => ` point ${[...decimals].join(' ')}`);
}

function pairOfDigits(digits: string, whenZero: string): string {
  return digits === '00' ? whenZero : digits.replace(/^0/, 'oh ');
}

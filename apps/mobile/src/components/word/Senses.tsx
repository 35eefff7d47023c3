import type { Sense } from '@english-podcast/core/wire/dictionary';
import { colors, tones } from '../../lib/theme';
import { Text } from '../ui/Text';

const SHOWN_SENSES = 4;

const describe = ({ pos, zh }: Sense) => `${pos} ${zh}`.trim();

/** The sense that the sentence uses, and then the others. */
export function Senses({ senses, used = 0 }: { senses: Sense[]; used?: number }) {
  const first = senses[used] ?? senses[0];
  if (!first) return null;
  const others = senses.filter((sense) => sense !== first).slice(0, SHOWN_SENSES - 1);
  return (
    <>
      <Text testID="gloss" variant="title" color={tones.blue.text}>
        {describe(first)}
      </Text>
      {others.length > 0 && (
        <Text variant="small" color={colors.muted}>
          {others.map(describe).join('\n')}
        </Text>
      )}
    </>
  );
}

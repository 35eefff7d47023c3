import type { Sense } from '@english-podcast/core/wire/dictionary';
import { describeSenses, usedFirst } from '@english-podcast/core/words/gloss';
import { colors, tones } from '../../lib/theme';
import { Text } from '../ui/Text';

const SHOWN_SENSES = 4;

/** The sense that the sentence uses, and then the others. */
export function Senses({ senses, used }: { senses: Sense[]; used?: number }) {
  const [first, ...others] = describeSenses(usedFirst(senses, used).slice(0, SHOWN_SENSES));
  if (!first) return null;
  return (
    <>
      <Text testID="gloss" variant="title" color={tones.blue.text}>
        {first}
      </Text>
      {others.length > 0 && (
        <Text variant="small" color={colors.muted}>
          {others.join('\n')}
        </Text>
      )}
    </>
  );
}

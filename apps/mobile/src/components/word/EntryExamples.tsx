import type { Example } from '@english-podcast/core/wire/subtitles';
import { clipOf } from '@english-podcast/core/words/clip';
import { useTranslation } from 'react-i18next';
import { formatClock } from '../../lib/format';
import { colors } from '../../lib/theme';
import { Text } from '../ui/Text';
import { EntrySection } from './EntrySection';
import { ExampleQuote } from './ExampleQuote';
import { WatchButton } from './WatchButton';

interface Props {
  examples: Example[];
  onWatch(videoId: string, startMs: number): void;
}

export function EntryExamples({ examples, onWatch }: Props) {
  const { t } = useTranslation();
  if (examples.length === 0) return null;
  return (
    <EntrySection title={t('word.entry.examples')}>
      {[...examples].reverse().map((example) => {
        const clip = clipOf(example);
        return (
          <ExampleQuote key={example.en} example={example}>
            {clip && (
              <WatchButton
                label={t('word.entry.watchFrom', { time: formatClock(clip.startMs) })}
                onPress={() => onWatch(clip.videoId, clip.startMs)}
              />
            )}
            {!clip && example.contentType && (
              <Text variant="caption" color={colors.muted}>
                {t(`book.sources.${example.contentType}`)}
              </Text>
            )}
          </ExampleQuote>
        );
      })}
    </EntrySection>
  );
}

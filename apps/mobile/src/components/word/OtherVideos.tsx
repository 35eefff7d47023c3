import { keyOf, type VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { clipOf } from '@english-podcast/core/words/clip';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLanguage';
import { useWordVideos } from '../../hooks/useWordVideos';
import { formatClock } from '../../lib/format';
import { colors } from '../../lib/theme';
import { chineseTitleOf } from '../discover/videoText';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { EntrySection } from './EntrySection';
import { ExampleQuote } from './ExampleQuote';
import { WatchButton } from './WatchButton';

interface Props {
  entry: VocabEntry;
  onWatch(videoId: string, startMs: number): void;
}

export function OtherVideos({ entry, onWatch }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const metIn = entry.examples.flatMap((example) => clipOf(example)?.videoId ?? []);
  const { data, isError, refetch } = useWordVideos(keyOf(entry), metIn[0]);
  const videos = data?.filter(({ id }) => !metIn.includes(id));

  return (
    <EntrySection title={t('word.entry.otherVideos')}>
      {videos?.map((video) => {
        const { id, title, hit } = video;
        if (!hit) return null;
        const form = hit.textEn.slice(...(hit.marksEn[0] ?? [0, 0]));
        const name = (language === 'zh' && chineseTitleOf(video, t)) || title;
        return (
          <ExampleQuote key={id} example={{ en: hit.textEn, zh: hit.textZh ?? '', form }}>
            <WatchButton
              label={`${name} · ${formatClock(hit.startMs)}`}
              onPress={() => onWatch(id, hit.startMs)}
            />
          </ExampleQuote>
        );
      })}
      {isError && !videos ? (
        <Banner
          tone="grey"
          icon="cloud-offline-outline"
          message={t('word.entry.videosUnreachable')}
          action={{ label: t('common.retry'), onPress: () => void refetch() }}
        />
      ) : (
        !videos?.length && (
          <Text variant="small" color={colors.muted}>
            {t(videos ? 'word.entry.noOtherVideos' : 'common.loading')}
          </Text>
        )
      )}
    </EntrySection>
  );
}

import {
  countByStage,
  forecast,
  measureRecall,
  type Recall,
  weekOfAnswers,
} from '@english-podcast/core/memory/statistics';
import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { MASTERED_STAGE } from '@english-podcast/core/vocabulary/schedule';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayTime } from '../../hooks/useBook';
import { Card } from '../ui/Card';
import { StatTile, StatTiles } from '../ui/StatTile';
import { BookCurve } from './BookCurve';
import { ForecastCard } from './ForecastCard';
import { StageRows } from './StageRows';
import { WeekCard } from './WeekCard';

const percentOf = ({ remembered, asked }: Recall) => Math.round((100 * remembered) / asked);

export function MemoryReport({ words }: { words: readonly VocabEntry[] }) {
  const { t } = useTranslation();
  const now = useDayTime();
  const { stages, recall, days, week } = useMemo(
    () => ({
      stages: countByStage(words),
      recall: measureRecall(words),
      days: forecast(words, now),
      week: weekOfAnswers(words, now),
    }),
    [words, now],
  );
  const mastered = stages.slice(MASTERED_STAGE).reduce((sum, count) => sum + count, 0);
  const hasRecall = recall.overall.asked > 0;

  return (
    <>
      <StatTiles>
        <StatTile tone="blue" testID="memory-words" value={words.length} label={t('memory.tiles.words')} />
        <StatTile tone="green" testID="memory-mastered" value={mastered} label={t('memory.tiles.mastered')} />
        <StatTile
          tone="purple"
          testID="memory-recall"
          value={hasRecall ? `${percentOf(recall.overall)}%` : '–'}
          label={t('memory.tiles.recall')}
        />
      </StatTiles>
      <WeekCard week={week} />
      <Card>
        <BookCurve words={words} />
      </Card>
      <ForecastCard days={days} />
      <StageRows
        title={t('memory.stages.title')}
        hint={t('memory.stages.hint')}
        rows={stages.map((count, stage) => ({ stage, share: count / words.length, figure: String(count) }))}
      />
      <StageRows
        title={t('memory.recall.title')}
        hint={t(hasRecall ? 'memory.recall.hint' : 'memory.recall.none')}
        rows={recall.byStage.flatMap((measured, stage) => {
          if (measured.asked === 0) return [];
          const percent = percentOf(measured);
          return {
            stage,
            share: percent / 100,
            figure: t('memory.recall.figure', { percent, asked: measured.asked }),
          };
        })}
      />
    </>
  );
}

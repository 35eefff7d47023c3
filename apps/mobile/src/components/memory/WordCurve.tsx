import { fallsOf, strengthAt } from '@english-podcast/core/memory/curve';
import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { useDayWords } from '../../hooks/useDayWords';
import { colors } from '../../lib/theme';
import { CurveFrame, fallPoints, toX, toY } from './CurveFrame';

const SHOWN_FALLS = 6;

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** One word's reviews so far, and its place today on the fall towards the next. */
export function WordCurve({ entry }: { entry: VocabEntry }) {
  const { t } = useTranslation();
  const { shortDate } = useDayWords();
  const now = Date.now();
  const falls = fallsOf(entry, now, SHOWN_FALLS);
  const start = falls[0]?.from ?? now;
  const end = falls.at(-1)?.to ?? now;
  // In true scale, a one-day fall beside a sixty-day one would be too thin to see.
  const widths = falls.map(({ from, to }) => Math.sqrt(to - from));
  const edgeOf = (index: number) => sum(widths.slice(0, index)) / sum(widths);
  const endLabel = end > now ? t('memory.curve.nextReview', { date: shortDate(end) }) : t('book.due.now');

  return (
    <CurveFrame labels={[shortDate(start), endLabel]} explanation={t('memory.curve.ofWord')}>
      {falls.map(({ from, to, intervalMs, wasRemembered }, index) => {
        const shareOf = (time: number) =>
          edgeOf(index) + ((edgeOf(index + 1) - edgeOf(index)) * (time - from)) / (to - from);
        const isCurrent = wasRemembered === undefined;
        const markedAt = isCurrent ? now : to;
        const [x, y] = [toX(shareOf(markedAt)), toY(strengthAt((markedAt - from) / intervalMs))];
        const pointsUntil = (time: number) =>
          fallPoints(shareOf(from), shareOf(time), (time - from) / intervalMs);
        return (
          <G key={from}>
            {isCurrent ? (
              <Polyline
                points={pointsUntil(to)}
                fill="none"
                stroke={colors.primarySoft}
                strokeWidth={2}
                strokeDasharray="5 4"
              />
            ) : (
              <Line x1={x} y1={y} x2={x} y2={toY(1)} stroke={colors.primarySoft} strokeWidth={2} />
            )}
            <Polyline points={pointsUntil(markedAt)} fill="none" stroke={colors.primary} strokeWidth={2} />
            {isCurrent ? (
              <>
                <Circle cx={x} cy={y} r={6} fill={colors.primary} stroke={colors.card} strokeWidth={2} />
                <SvgText
                  x={x}
                  y={y - 8}
                  fill={colors.primary}
                  fontFamily="sans-serif"
                  fontSize={10}
                  textAnchor="middle"
                >
                  {t('memory.curve.now')}
                </SvgText>
              </>
            ) : (
              <Circle cx={x} cy={y} r={4} fill={wasRemembered ? colors.success : colors.danger} />
            )}
          </G>
        );
      })}
    </CurveFrame>
  );
}

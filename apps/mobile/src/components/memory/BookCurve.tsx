import { countByPlace, LATEST_PLACE, strengthAt } from '@english-podcast/core/memory/curve';
import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { useTranslation } from 'react-i18next';
import { Circle, G, Line, Polygon, Polyline, Text as SvgText } from 'react-native-svg';
import { colors, tones } from '../../lib/theme';
import { CurveFrame, fallPoints, FLOOR, toX, toY } from './CurveFrame';

const STEPS = 8;
const DUE_SHARE = 1 / LATEST_PLACE;

export function BookCurve({ words }: { words: readonly VocabEntry[] }) {
  const { t } = useTranslation();
  const counts = countByPlace(words, Date.now(), STEPS);
  const most = Math.max(...counts);
  const curve = fallPoints(0, 1, LATEST_PLACE);
  return (
    <CurveFrame
      labels={[t('memory.curve.fresh'), t('memory.curve.due'), t('memory.curve.late')]}
      explanation={t('memory.curve.ofBook')}
    >
      <Polygon points={`${toX(0)},${FLOOR} ${curve} ${toX(1)},${FLOOR}`} fill={colors.primaryTint} />
      <Line
        x1={toX(DUE_SHARE)}
        y1={0}
        x2={toX(DUE_SHARE)}
        y2={FLOOR}
        stroke={tones.amber.strong}
        strokeDasharray="4 4"
      />
      <Polyline points={curve} fill="none" stroke={colors.primary} strokeWidth={2} />
      {counts.map((count, step) => {
        if (count === 0) return null;
        const share = step / STEPS;
        const [x, y] = [toX(share), toY(strengthAt(share * LATEST_PLACE))];
        const radius = 10 + 5 * Math.sqrt(count / most);
        return (
          <G key={step}>
            <Circle cx={x} cy={y} r={radius} fill={share < DUE_SHARE ? colors.primary : colors.warning} />
            <SvgText
              x={x}
              y={y + 4}
              fill={colors.inverse}
              fontFamily="sans-serif"
              fontSize={count < 1000 ? 11 : 9}
              fontWeight="600"
              textAnchor="middle"
            >
              {count}
            </SvgText>
          </G>
        );
      })}
    </CurveFrame>
  );
}

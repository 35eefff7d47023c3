import { strengthAt } from '@english-podcast/core/memory/curve';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { colors, space } from '../../lib/theme';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { AxisLabels } from './AxisLabels';

const WIDTH = 320;
const HEIGHT = 130;
const MARGIN = 16;
const CURVE_STEPS = 24;

export const FLOOR = HEIGHT - 1;

/** From a share of the picture's width, and a strength, to its own coordinates. */
export const toX = (share: number) => MARGIN + share * (WIDTH - 2 * MARGIN);
export const toY = (strength: number) => FLOOR - strength * (FLOOR - MARGIN);

/** The points of a fall between two shares of the width, over which `intervals` of waiting pass. */
export function fallPoints(left: number, right: number, intervals: number): string {
  return Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
    const along = step / CURVE_STEPS;
    return `${toX(left + along * (right - left))},${toY(strengthAt(along * intervals))}`;
  }).join(' ');
}

interface Props {
  labels: string[];
  explanation: string;
  children: ReactNode;
}

/** Every forgetting curve is drawn in this frame, which says that it is an illustration. */
export function CurveFrame({ labels, explanation, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.frame}>
      <View style={styles.head}>
        <Text role="heading" variant="title" style={styles.title}>
          {t('memory.curve.title')}
        </Text>
        <Pill label={t('memory.curve.illustration')} />
      </View>
      <View aria-hidden style={styles.picture}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Line x1={0} y1={FLOOR} x2={WIDTH} y2={FLOOR} stroke={colors.border} strokeWidth={2} />
          {children}
        </Svg>
      </View>
      <AxisLabels labels={labels} />
      <Text variant="small" color={colors.muted}>
        {explanation}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: space.xs },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1 },
  picture: { width: '100%', aspectRatio: WIDTH / HEIGHT },
});

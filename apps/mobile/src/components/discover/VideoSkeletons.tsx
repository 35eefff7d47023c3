import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../lib/theme';
import { Card } from '../ui/Card';
import { ROW_THUMBNAIL_WIDTH, THUMBNAIL_RATIO } from './Thumbnail';

const ROWS = 6;
const LINE_WIDTHS = ['90%', '65%', '45%'] as const;

export function VideoSkeletons() {
  const { t } = useTranslation();
  return (
    <View role="status" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: ROWS }, (_, row) => (
        <Card key={row} style={styles.card}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            {LINE_WIDTHS.map((width) => (
              <View key={width} style={[styles.line, { width }]} />
            ))}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', gap: space.sm, padding: space.md },
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: space.row, paddingBottom: space.xl },
  picture: {
    width: ROW_THUMBNAIL_WIDTH,
    aspectRatio: THUMBNAIL_RATIO,
    borderRadius: radius.sm,
    backgroundColor: colors.border,
  },
  lines: { flex: 1, gap: space.row },
  line: { height: 14, borderRadius: radius.xs, backgroundColor: colors.track },
});

import { INTERVAL_DAYS } from '@english-podcast/core/vocabulary/schedule';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, shadows, space, tones } from '../../lib/theme';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

function Watch() {
  return (
    <>
      <View style={[styles.panel, { backgroundColor: colors.violet }]}>
        <Icon name="play-circle" size={64} color={colors.inverse} />
      </View>
      <Text variant="reading">
        Small habits{' '}
        <Text variant="reading" color={colors.inverse} style={styles.lit}>
          shape
        </Text>{' '}
        who we are.
      </Text>
      <Text variant="small" color={colors.muted}>
        小小的习惯，塑造了我们。
      </Text>
    </>
  );
}

function Keep() {
  const { t } = useTranslation();
  return (
    <>
      <View style={[styles.panel, { backgroundColor: tones.blue.fill }]}>
        <Text variant="display" color={tones.blue.strong}>
          shape
        </Text>
        <Text color={tones.blue.text}>v. 塑造；影响</Text>
      </View>
      <View style={styles.wrap}>
        {INTERVAL_DAYS.slice(0, 5).map((count, stage) => (
          <Pill key={count} tone={stage < 3 ? 'green' : 'grey'} label={t('account.afterDays', { count })} />
        ))}
      </View>
    </>
  );
}

function Daily() {
  return (
    <>
      <View style={[styles.panel, { backgroundColor: tones.amber.fill }]}>
        <Icon name="flame" size={64} color={colors.flame} />
      </View>
      <View style={styles.wrap}>
        {['EN', 'EN', 'EN', '中文', 'EN'].map((language, pass) => (
          <Pill key={pass} tone={language === 'EN' ? 'indigo' : 'purple'} icon="headset" label={language} />
        ))}
      </View>
    </>
  );
}

const PICTURES = { watch: Watch, keep: Keep, daily: Daily };

export function SlidePicture({ slide }: { slide: keyof typeof PICTURES }) {
  const Picture = PICTURES[slide];
  return (
    <Card aria-hidden style={styles.card}>
      <Picture />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { boxShadow: shadows.raised },
  panel: { minHeight: 160, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  lit: { backgroundColor: colors.primary, borderRadius: radius.xs },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
});

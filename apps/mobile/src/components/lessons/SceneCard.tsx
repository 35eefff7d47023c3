import { valueOf } from '@english-podcast/core/activity/records';
import type { Lesson } from '@english-podcast/core/wire/lessons';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { useActivity } from '../../stores/activity';
import { Beside } from '../ui/Beside';
import { Card } from '../ui/Card';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';
import { Illustration } from './Illustration';

export function SceneCard({ lesson }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDone = useActivity(({ records }) => valueOf(records, 'lesson', lesson.id) !== undefined);
  return (
    <Card onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })} style={styles.card}>
      <View aria-hidden>
        <Illustration lesson={lesson} aspectRatio={2.2} />
      </View>
      <Beside
        trailing={
          isDone ? (
            <Pill tone="green" icon="checkmark" label={t('lessons.done')} />
          ) : (
            <Pill label={t('lessons.words', { count: lesson.words.length })} />
          )
        }
      >
        <Text variant="strong">{lesson.title}</Text>
        <Text variant="small" color={colors.muted}>
          {lesson.titleZh}
        </Text>
      </Beside>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.row },
});

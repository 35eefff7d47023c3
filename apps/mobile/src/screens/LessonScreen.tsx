import { useTranslation } from 'react-i18next';
import { Illustration } from '../components/lessons/Illustration';
import { LessonWords } from '../components/lessons/LessonWords';
import { WithLesson } from '../components/lessons/WithLesson';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Screen } from '../components/ui/Screen';
import { useLanguage } from '../hooks/useLanguage';
import type { ScreenProps } from '../navigation/routes';

export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const language = useLanguage();
  const simulate = () => navigation.navigate('Dialogue', route.params);
  return (
    <WithLesson id={route.params.lessonId}>
      {(lesson) => (
        <Screen
          title={lesson.title}
          subtitle={`${t(`lessons.countries.${lesson.country}`)} · ${lesson.titleZh}`}
          footer={<Button icon="chatbubbles" label={t('lessons.simulate')} onPress={simulate} />}
        >
          <Illustration lesson={lesson} />
          <LessonWords lesson={lesson} />
          <Banner
            tone="amber"
            icon="bulb-outline"
            message={language === 'zh' ? lesson.introZh : lesson.intro}
          />
        </Screen>
      )}
    </WithLesson>
  );
}

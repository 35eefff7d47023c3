import { useTranslation } from 'react-i18next';
import { SceneCard } from '../components/lessons/SceneCard';
import { Screen } from '../components/ui/Screen';
import { EmptyState, Loaded } from '../components/ui/StateView';
import { useLessons } from '../hooks/useLessons';
import type { ScreenProps } from '../navigation/routes';

export function ScenesScreen({ route, navigation }: ScreenProps<'Scenes'>) {
  const { t } = useTranslation();
  const { country } = route.params;
  const goBack = { label: t('lessons.pickAnother'), onPress: navigation.goBack };
  return (
    <Screen title={t(`lessons.countries.${country}`)}>
      <Loaded query={useLessons()}>
        {(lessons) => {
          const scenes = lessons.filter((lesson) => lesson.country === country);
          if (scenes.length === 0)
            return <EmptyState icon="earth-outline" title={t('lessons.noScenes')} action={goBack} />;
          return scenes.map((lesson) => <SceneCard key={lesson.id} lesson={lesson} />);
        }}
      </Loaded>
    </Screen>
  );
}

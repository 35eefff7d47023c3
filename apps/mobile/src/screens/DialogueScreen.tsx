import { Dialogue } from '../components/lessons/Dialogue';
import { WithLesson } from '../components/lessons/WithLesson';
import type { ScreenProps } from '../navigation/routes';

export function DialogueScreen({ route, navigation }: ScreenProps<'Dialogue'>) {
  return (
    <WithLesson id={route.params.lessonId}>
      {(lesson) => (
        <Dialogue lesson={lesson} onDone={() => navigation.popTo('Scenes', { country: lesson.country })} />
      )}
    </WithLesson>
  );
}

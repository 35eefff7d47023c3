import { Screen } from '../components/ui/Screen';

export function LessonScreen() {
  return <Screen title="Lesson">{null}</Screen>;
}

import type { Pattern } from '@english-podcast/core/wire/patterns';
import { useTranslation } from 'react-i18next';
import { SHADOWING_ROUNDS, useShadowing } from '../../hooks/useShadowing';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const LOOKS = {
  listen: { tone: 'blue', icon: 'ear-outline' },
  repeat: { tone: 'purple', icon: 'mic-outline' },
  done: { tone: 'green', icon: 'checkmark-circle' },
} as const;

export function Shadowing({ pattern }: { pattern: Pattern }) {
  const { t } = useTranslation();
  const { step, start, stop } = useShadowing(pattern.pronunciationAudioUrl, pattern.spoken);
  const round = 'round' in step ? step.round : undefined;
  return (
    <>
      <Text>{pattern.shadowing}</Text>
      <Text variant="title">{pattern.spoken}</Text>
      {step.phase !== 'idle' && (
        <Banner
          {...LOOKS[step.phase]}
          message={t(`patterns.shadow.${step.phase}`, { round, rounds: SHADOWING_ROUNDS })}
        />
      )}
      {round ? (
        <Button variant="outline" icon="stop" label={t('patterns.shadow.stop')} onPress={stop} />
      ) : (
        <Button icon="repeat" label={t('patterns.shadow.start')} onPress={start} />
      )}
    </>
  );
}

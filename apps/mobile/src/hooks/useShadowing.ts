import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { playSound, stopSound } from '../services/sound';

export const SHADOWING_ROUNDS = 3;

/** A learner takes longer over a sentence than the recording, and needs a breath first. */
const turnLength = (heardMs: number) => Math.min(12_000, heardMs * 1.25 + 1500);

type Step =
  | { phase: 'idle' | 'done' }
  | { phase: 'listen'; round: number }
  | { phase: 'repeat'; round: number; lengthMs: number };

/** Plays a sentence, leaves time to say it back, and does so three times. */
export function useShadowing(audioUrl: string, sentence: string) {
  const [step, setStep] = useState<Step>({ phase: 'idle' });
  const stop = useCallback(() => {
    setStep({ phase: 'idle' });
    stopSound();
  }, []);
  useFocusEffect(useCallback(() => stop, [stop]));

  useEffect(() => {
    if (step.phase === 'listen') {
      const startedAt = Date.now();
      void playSound(audioUrl, sentence).then(() => {
        const next: Step = {
          phase: 'repeat',
          round: step.round,
          lengthMs: turnLength(Date.now() - startedAt),
        };
        setStep((current) => (current === step ? next : current));
      });
    }
    if (step.phase !== 'repeat') return;
    const next: Step =
      step.round < SHADOWING_ROUNDS ? { phase: 'listen', round: step.round + 1 } : { phase: 'done' };
    const timer = setTimeout(() => setStep(next), step.lengthMs);
    return () => clearTimeout(timer);
  }, [step, audioUrl, sentence]);

  return { step, stop, start: () => setStep({ phase: 'listen', round: 1 }) };
}

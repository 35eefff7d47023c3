import type { PodcastPass } from '@english-podcast/core/wire/podcasts';
import type { Language } from './recording';

export type Tier = 'free' | 'pro';

export const PASS_ORDER: Record<Tier, Language[]> = {
  free: ['en', 'en', 'en', 'zh'],
  pro: ['en', 'en', 'en', 'zh', 'en'],
};

export function layOutPasses(tier: Tier, recorded: Record<Language, { durationMs: number }>): PodcastPass[] {
  let endMs = 0;
  return PASS_ORDER[tier].map((language, index) => {
    const startMs = endMs;
    endMs += recorded[language].durationMs;
    return { index: index + 1, language, startMs, endMs };
  });
}

export const audioKey = (id: string, part: Tier | Language) => `podcasts/${id}/${part}.mp3`;

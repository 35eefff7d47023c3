function learner(id: string, name: string) {
  const email = `${name}@example.com`;
  const user = {
    id,
    authSubject: `email:${email}`,
    displayName: name,
    nativeLang: 'zh',
    reminderTime: '20:00',
    createdAt: '2027-01-01T00:00:00.000Z',
  };
  return { email, token: `token-of-${name}`, user };
}

export const FIRST = learner('00000000-0000-4000-8000-000000000001', 'first');
export const SECOND = learner('00000000-0000-4000-8000-000000000002', 'second');
export const CODE = '123456';

export function entitlementOf({ user }, isPro: boolean) {
  return { userId: user.id, isPro, expiresAt: isPro ? '2028-01-01T12:00:00.000Z' : null, source: 'store' };
}

export const DUE_WORD = {
  id: '00000000-0000-4000-8000-0000000000aa',
  word: 'thrive',
  gloss: 'v. 茁壮成长',
  stage: 2,
  dueAt: '2027-01-04T12:00:00.000Z',
  createdAt: '2026-12-20T12:00:00.000Z',
  updatedAt: '2026-12-31T12:00:00.000Z',
};

const PASS_MS = 60_000;

export function podcastFor(isPro: boolean) {
  const languages = ['en', 'en', 'en', 'zh', 'en'].slice(0, isPro ? 5 : 4);
  const line = { speaker: 'A', startMs: 0, endMs: PASS_MS };
  return {
    id: 'late-train',
    date: '2027-01-06',
    title: 'The late train',
    titleZh: '晚点的火车',
    audioUrl: `/media/late-train-${languages.length}.mp3`,
    audioEnUrl: '/media/late-train-en.mp3',
    audioZhUrl: '/media/late-train-zh.mp3',
    transcriptEn: 'It is late again.',
    transcriptZh: '又晚点了。',
    lines: { en: [{ ...line, text: 'It is late again.' }], zh: [{ ...line, text: '又晚点了。' }] },
    durationMs: languages.length * PASS_MS,
    passes: languages.map((language, before) => ({
      index: before + 1,
      language,
      startMs: before * PASS_MS,
      endMs: (before + 1) * PASS_MS,
    })),
    patterns: [],
    keyWords: [],
    syntheticVoices: true,
  };
}

import { giveBook } from './book';
import { giveActivity } from './device';
import { DAY_MS, octopusWord } from './review';
import { streakUntilYesterday } from './study';

/** The only due words. Their stages, 0 to 4, bring one question of each kind. */
export const DUE_WORDS = ['nerve', 'blood', 'jar', 'clever', 'tiny'];

const LONG_NOTE = '和 jam jar（果酱罐）一起记。章鱼能从里面拧开罐子，这一段我反复听了五遍才听清楚。'.repeat(
  4,
);
const INTERVAL_DAYS = [1, 2, 4, 7, 15, 30, 60];
const SYNC_BATCH = 400;

const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString();

function rightAnswersUpTo(stage: number) {
  return Array.from({ length: stage }, (_, from) => ({
    at: Date.now() - (stage - from) * 2 * DAY_MS,
    stage: from,
    correct: true,
    counted: true,
  }));
}

/** The dictionary entries of the starter talks' less common words. */
async function wordsOfTalks(learner, videos) {
  const tracks = await Promise.all(videos.map(({ id }) => learner.get(`/videos/${id}/subtitles`)));
  const glossary = Object.assign({}, ...tracks.map(({ body }) => body.glossary));
  return Object.keys(glossary)
    .filter((word) => !DUE_WORDS.includes(word))
    .sort((first, second) => glossary[second].band - glossary[first].band)
    .map((word) => ({ word, ...glossary[word] }));
}

/** Fills a Pro learner's account as months of use would: a streak, videos under way, and words at every stage. */
export async function fillAccount(learner, wordCount: number) {
  const videos = (await learner.get('/videos')).body.items;
  const words = (await wordsOfTalks(learner, videos)).slice(0, wordCount - DUE_WORDS.length);
  const entries = words.map(({ word, gloss, phonetic, tags }, index) => {
    const stage = index % INTERVAL_DAYS.length;
    const dueAt = inDays(1 + (Math.floor(index / INTERVAL_DAYS.length) % INTERVAL_DAYS[stage]));
    const history = { createdAt: inDays(-20), reviews: rightAnswersUpTo(stage) };
    return [word, { gloss, phonetic, tags, stage, dueAt, exampleEn: '', exampleZh: '', ...history }];
  });
  for (const [stage, word] of DUE_WORDS.entries()) {
    const history = { createdAt: inDays(-20), reviews: rightAnswersUpTo(stage) };
    const note = word === 'jar' ? LONG_NOTE : '';
    entries.push([
      word,
      await octopusWord(learner, word, { stage, dueAt: inDays(stage - 6), note, ...history }),
    ]);
  }
  for (let from = 0; from < entries.length; from += SYNC_BATCH) {
    await giveBook(learner, Object.fromEntries(entries.slice(from, from + SYNC_BATCH)));
  }
  const [started, kept] = videos;
  await giveActivity(learner, {
    ...streakUntilYesterday(12),
    [`progress:${started.id}`]: {
      contentType: 'video',
      positionMs: 40_000,
      passIndex: 1,
      durationMs: started.durationSec * 1000,
    },
    [`later:${kept.id}`]: true,
    'lesson:us-bank': 'US',
  });
}

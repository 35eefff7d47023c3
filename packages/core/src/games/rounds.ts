import { wordsUsed } from '../lessons/usage';
import { type Random, shuffled } from '../random';
import { DISTRACTOR_COUNT, pickDistractors } from '../review/distractors';
import { shortMeaning } from '../review/meaning';
import { wordKey } from '../text/tokens';
import type { Lesson } from '../wire/lessons';
import { fromBook, fromLesson, type GameWord, type SavedWord } from './words';

export const GAMES = ['matching', 'sentence', 'scene'] as const;
export type GameKind = (typeof GAMES)[number];

export const ROUND_LENGTHS: Record<GameKind, number> = { matching: 8, sentence: 5, scene: 5 };

const FEWEST_TILES = 3;
const MOST_TILES = 12;

export interface Question {
  /** The English word, the Chinese sentence, or what the character says. */
  prompt: string;
  /** The meanings or replies to choose from, or the tiles to put in order. */
  choices: string[];
  /** The right choice, or the tiles in order with spaces between them. */
  answer: string;
  /** The words that it practises. */
  words: GameWord[];
  scene?: { lesson: Lesson; answerZh: string };
}

function* matchingQuestions(pool: GameWord[], random: Random): Generator<Question> {
  for (const asked of pool) {
    const answer = shortMeaning(asked);
    if (answer === '') continue;
    const wrong = pickDistractors(asked, pool, { random }).map(shortMeaning);
    if (wrong.length < DISTRACTOR_COUNT) continue;
    yield { prompt: asked.word, choices: shuffled([answer, ...wrong], random), answer, words: [asked] };
  }
}

function outOfOrder(tiles: string[], random: Random): string[] {
  const mixed = shuffled(tiles, random);
  return mixed.join(' ') === tiles.join(' ') ? [...tiles.slice(1), ...tiles.slice(0, 1)] : mixed;
}

/** Tiles keep their capitals and punctuation, which rules out most other orders that would be good English. */
function* sentenceQuestions(pool: GameWord[], random: Random): Generator<Question> {
  for (const word of pool) {
    for (const { en, zh } of shuffled(word.examples, random)) {
      const tiles = en.trim().split(/\s+/);
      if (!zh || new Set(tiles).size < FEWEST_TILES || tiles.length > MOST_TILES) continue;
      yield { prompt: zh, choices: outOfOrder(tiles, random), answer: tiles.join(' '), words: [word] };
      break;
    }
  }
}

function exchangesOf(lesson: Lesson) {
  return lesson.dialogueScript.flatMap((reply, index) => {
    const said = lesson.dialogueScript[index - 1];
    if (!said || reply.speaker !== 'user' || reply.distractors.length === 0) return [];
    return { lesson, said, reply, taught: wordsUsed([reply.textEn], lesson.words) };
  });
}

/** Exchanges whose reply uses one of the learner's words come first. */
function* sceneQuestions(
  saved: readonly SavedWord[],
  lessons: readonly Lesson[],
  random: Random,
): Generator<Question> {
  const book = new Map(saved.map((entry) => [wordKey(entry.word), entry]));
  const exchanges = shuffled(lessons.flatMap(exchangesOf), random);
  const familiar = exchanges.filter(({ taught }) => taught.some(({ word }) => book.has(wordKey(word))));
  for (const { lesson, said, reply, taught } of [...familiar, ...exchanges]) {
    // A script's wrong replies are short, so one full reply from another kind of scene keeps length from telling.
    const stray = shuffled(exchanges, random).find(
      (other) => other.lesson.scene !== lesson.scene && other.taught.length > 1,
    );
    const choices = new Set([reply.textEn, ...reply.distractors, ...(stray ? [stray.reply.textEn] : [])]);
    yield {
      prompt: said.textEn,
      choices: shuffled([...choices], random),
      answer: reply.textEn,
      words: taught.map((word) => {
        const entry = book.get(wordKey(word.word));
        return entry ? fromBook(entry) : fromLesson(lesson, word);
      }),
      scene: { lesson, answerZh: reply.textZh },
    };
  }
}

function firstDistinct(questions: Iterable<Question>, count: number): Question[] {
  const chosen = new Map<string, Question>();
  for (const question of questions) {
    const key = wordKey(question.prompt);
    if (!chosen.has(key)) chosen.set(key, question);
    if (chosen.size === count) break;
  }
  return [...chosen.values()];
}

/** A round from the learner's words, filled up from the lessons. It is shorter when the two hold too little. */
export function buildRound(
  game: GameKind,
  saved: readonly SavedWord[],
  lessons: readonly Lesson[],
  random: Random,
): Question[] {
  const round = (questions: Iterable<Question>) => firstDistinct(questions, ROUND_LENGTHS[game]);
  if (game === 'scene') return round(sceneQuestions(saved, lessons, random));
  const taught = lessons.flatMap((lesson) => lesson.words.map((word) => fromLesson(lesson, word)));
  const pool = [...shuffled(saved, random).map(fromBook), ...shuffled(taught, random)];
  return round(game === 'matching' ? matchingQuestions(pool, random) : sentenceQuestions(pool, random));
}

import type { Answer } from '@english-podcast/core/vocabulary/edits';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { DAY, type Phone, sentence } from '../../../../packages/core/test/vocabulary/phone';
import { startTestServer } from '../support/server';
import { backUp, bareRecord, losingReply, phoneOf } from './support';

const SCHEDULES = Number(process.env.SYNC_SCHEDULES ?? 40);
const WORDS = ['calm', 'brisk', 'vivid', 'thrive'];
/** Another client also sends this word under ids of its own. */
const COPIED_WORD = 'thrive';

let server;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.stop());

/** What was done to one word on any phone, against which the end is judged. */
class History {
  sentences: string[] = [];
  answers = new Map<string, boolean>();
  notes: string[] = [];
  overwrittenNotes = new Set<string>();
  wasRemoved = false;
  wasAskedFor = false;
}

interface Turn {
  phone: Phone;
  word: string;
  history: History;
  label: string;
  learner;
  world: { restore?: () => Promise<void>; wasRestored?: boolean };
}

const liveEntry = ({ phone, word }: Turn) =>
  phone.book.find(word)?.deleted === false ? phone.entry(word) : undefined;

function add({ phone, word, history, label }: Turn, mode: 'hand' | 'automatic') {
  if ('entry' in phone.add(word, sentence(label), mode).outcomes[0]) history.sentences.push(label);
  history.wasAskedFor ||= mode === 'hand';
}

function writeNote(turn: Turn) {
  const entry = liveEntry(turn);
  if (!entry) return;
  turn.phone.actions.edit(entry.id, { note: turn.label });
  turn.history.notes.push(turn.label);
  turn.history.overwrittenNotes.add(entry.note);
}

function answer(turn: Turn, correct: boolean, undone = false) {
  const entry = liveEntry(turn);
  if (!entry) return;
  turn.phone.time = turn.phone.now + 2 * DAY;
  const given = turn.phone.actions.answer(entry.id, { correct }) as Answer;
  if (undone) turn.phone.actions.undoAnswer(given);
  turn.history.answers.set(`${given.review.at}`, undone);
}

function remove(turn: Turn, undone: boolean) {
  const entry = liveEntry(turn);
  if (!entry) return;
  const removal = turn.phone.actions.remove(entry.id, 'deleted');
  turn.history.wasRemoved = true;
  if (undone) turn.history.wasAskedFor = removal.undo();
}

const STEPS: Record<string, (turn: Turn) => unknown> = {
  addByHand: (turn) => add(turn, 'hand'),
  addAutomatically: (turn) => add(turn, 'automatic'),
  captureAgain: (turn) => add(turn, 'automatic'),
  writeNote,
  answerRightly: (turn) => answer(turn, true),
  answerWrongly: (turn) => answer(turn, false),
  answerAndUndo: (turn) => answer(turn, true, true),
  remove: (turn) => remove(turn, false),
  removeAndUndo: (turn) => remove(turn, true),
  sync: ({ phone }) => phone.sync(),
  loseReply: ({ phone }) => expect(phone.sync(losingReply(phone))).rejects.toThrow('lost'),
  editMidSync(turn) {
    let rounds = 0;
    return turn.phone.sync(async (request) => {
      const reply = await turn.phone.transport(request);
      if (rounds++ === 0) writeNote(turn);
      return reply;
    });
  },
  async dieWhileSavingSync({ phone }) {
    await phone.save();
    phone.storage.writesLeft = 1;
    await phone.sync().catch((error) => expect(error.message).toContain('full'));
    phone.storage.writesLeft = Infinity;
    await phone.launch();
  },
  restart: ({ phone }) => phone.restart(),
  sendCopy: ({ learner }) => learner.post('/vocab/sync', { changes: [bareRecord(COPIED_WORD)] }),
  async backUpOrRestore({ learner, world }) {
    const { restore } = world;
    world.restore = restore ? undefined : await backUp(server, learner);
    await restore?.();
    world.wasRestored ||= Boolean(restore);
  },
};

function expectNothingLost(phone: Phone, word: string, history: History, wasRestored = false) {
  if (history.sentences.length === 0) return;
  const entry = phone.entry(word);
  expect(phone.words().filter((saved) => saved === word).length).toBeLessThanOrEqual(1);
  if (!history.wasRemoved) expect(entry.deleted).toBe(false);
  if (word === COPIED_WORD && entry.deleted) return;

  expect(entry.examples.map(({ en }) => en)).toEqual(expect.arrayContaining(history.sentences));
  expect(new Map(entry.reviews.map(({ at, undone }) => [`${at}`, Boolean(undone)]))).toEqual(history.answers);
  if (word === COPIED_WORD) return;

  if (history.wasRemoved && !history.wasAskedFor) expect(entry.deleted).toBe(true);
  // A restore also forgets which stamps from the future were corrected, so their order may change.
  const notes = history.notes.filter((note) => wasRestored || !history.overwrittenNotes.has(note));
  expect(notes.length > 0 ? notes : ['']).toContain(entry.note);
}

const step = fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(2), fc.constantFrom(...WORDS));
const skew = fc.constantFrom(0, 20_000, -20_000, 3_600_000, -3_600_000, 400 * DAY, -400 * DAY);
const schedule = fc.array(step, { minLength: 10, maxLength: 60, size: 'max' });

test(
  `three phones with wrong clocks, lost replies and restarts converge with nothing lost, over ${SCHEDULES} schedules`,
  { timeout: SCHEDULES * 5000 },
  async () => {
    const property = fc.asyncProperty(fc.tuple(skew, skew, skew), schedule, async (skews, steps) => {
      const learner = await server.signIn();
      const phones = await Promise.all(skews.map(() => phoneOf(learner)));
      phones.forEach((phone, index) =>
        Object.assign(phone, { skewMs: skews[index], time: Date.UTC(2027, 0, 1, index) }),
      );
      const histories = Object.fromEntries(WORDS.map((word) => [word, new History()]));
      const world: Turn['world'] = {};
      for (const [index, [name, which, word]] of steps.entries()) {
        await STEPS[name]({
          phone: phones[which],
          word,
          history: histories[word],
          label: `step ${index}`,
          learner,
          world,
        });
      }

      for (const phone of [...phones, ...phones, ...phones]) await phone.sync();
      const reinstalled = await phoneOf(learner);
      await reinstalled.sync();
      for (const phone of phones) {
        await phone.restart();
        expect(new Set(phone.book.live())).toEqual(new Set(reinstalled.book.live()));
        expect([phone.book.size, phone.book.unsyncedCount]).toEqual([reinstalled.book.size, 0]);
      }
      for (const word of WORDS) expectNothingLost(reinstalled, word, histories[word], world.wasRestored);
    });
    await fc.assert(property, { seed: 20270106, numRuns: SCHEDULES });
  },
);

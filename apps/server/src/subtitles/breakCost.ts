import { spokenKey } from './cue';
import type { Fragment } from './fragments';

const SENTENCE_END = /[.!?♪]["'”’)\]]*$/;
const TRAILING_OFF = /(?:\.\.\.|…)["'”’]*$/;
const CLAUSE_END = /(?:[,;:–—]|--)["'”’)]*$/;
const TITLE = /^\W*(?:Mr|Mrs|Ms|Dr|Prof|St|Mt|Jr|Sr|vs|e\.g|i\.e)\.$/;
const INITIALS = /^(?:[A-HJ-Z]\.)+$/;
const OPENS_SENTENCE = /^\W*(?!I\b)[A-Z][a-z'’]*\W* (?![A-Z][a-z])/;
const LABEL = /^(?:\[[^\]]*\]|\([^)]*\))$/;

const words = (list: string) => new Set(list.split(' '));
const OPENS_CLAUSE = words(
  'and but so because or which when while if although though unless until where now then however okay well',
);
const OPENS_PHRASE = words(
  'that who what how why i im we they he she you its theres to in on at for with from like',
);
const NEEDS_NEXT_WORD = words(
  'a an the my your his our their its of to in on at for with from by and but or so because if than as into ' +
    'about very i im we they he she is are was were be been will would can could have has had not going gonna',
);

const SILENCE_MS = 2500;
const PAUSE_MS = 1200;
const BREATH_MS = 250;
const MS_PER_CHARACTER = 70;

/** What it costs a reader to have the line end between two fragments. Below zero, a break is wanted. */
export function breakCost(before: Fragment, after: Fragment): number {
  if (after.startMs <= before.startMs) return 1000;
  const pauseMs = pauseBetween(before, after);
  const cutsChinese = Math.max(0, after.cutsChinese - 0.15) * 120;
  if (pauseMs >= SILENCE_MS) return cutsChinese - 40;
  if (after.newSpeaker) return cutsChinese - 25;
  const grammar = grammarCost(before, after);
  const eased = grammar - Math.min(8, Math.max(0, pauseMs - BREATH_MS) / 100);
  // A breath makes a break cheaper, but only a real pause is a reason for one.
  return cutsChinese + (pauseMs < PAUSE_MS ? Math.max(eased, Math.min(grammar, 0.5)) : eased);
}

/** Automatic captions give a word no end, so a word that lasts far too long was followed by a pause. */
function pauseBetween(before: Fragment, after: Fragment): number {
  const [word] = before.words;
  const hasNoEnd = before.words.length === 1 && word?.startMs !== undefined && word.endMs === undefined;
  const endMs = hasNoEnd ? before.startMs + before.text.length * MS_PER_CHARACTER : before.endMs;
  return after.startMs - Math.min(endMs, before.endMs);
}

function grammarCost(before: Fragment, after: Fragment): number {
  const last = before.words.at(-1)?.text ?? '';
  const next = after.words[0]?.text ?? '';
  const nextIsLowerCase = /^\W*[a-z]/.test(next);

  if (TITLE.test(last) || INITIALS.test(before.text)) return 8;
  if (TRAILING_OFF.test(last)) return nextIsLowerCase ? 0 : -12;
  if (SENTENCE_END.test(last)) return nextIsLowerCase && last.endsWith('.') ? -4 : -12;
  if (CLAUSE_END.test(last)) return OPENS_CLAUSE.has(spokenKey(next)) ? 0.5 : 1.5;
  if (NEEDS_NEXT_WORD.has(spokenKey(last))) return 14;
  if (LABEL.test(before.text) || LABEL.test(after.text))
    return after.words[0]?.startMs === undefined ? -4 : 5;
  if (OPENS_SENTENCE.test(after.text)) return -2;
  if (OPENS_CLAUSE.has(spokenKey(next))) return 3;
  return OPENS_PHRASE.has(spokenKey(next)) ? 6 : 9;
}

import { isTimed, spokenKey, textOf, type EnglishCue, type Word } from './cue';

/** A stretch of speech that cannot be cut, because no time inside it is known. */
export interface Fragment {
  startMs: number;
  endMs: number;
  words: Word[];
  text: string;
  newSpeaker: boolean;
  /** The translations that stand with this fragment. */
  chinese: string[];
  /** Its translation stands with a neighbour. */
  isCovered: boolean;
  /** The smaller share of a Chinese cue that a break before this fragment would cut off, 0 to 0.5. */
  cutsChinese: number;
}

const CHEVRONS = /^>>+/;
const DASH = /^[-–—]$/;

export function toFragments(cues: EnglishCue[]): Fragment[] {
  let earliestMs = 0;
  return cues.flatMap((cue) => {
    const groups = cue.chinese ? [cue.words] : groupsOf(cue.words);
    return groups.map((words, index) => {
      const startMs = Math.max(earliestMs, words[0]?.startMs ?? cue.startMs);
      const endMs = words.at(-1)?.endMs ?? groups[index + 1]?.[0]?.startMs ?? cue.endMs;
      earliestMs = startMs;
      const newSpeaker = (index === 0 && cue.newSpeaker) || CHEVRONS.test(words[0]?.text ?? '');
      return toFragment({ startMs, endMs, words, newSpeaker, chinese: cue.chinese });
    });
  });
}

export function toFragment(cue: EnglishCue): Fragment {
  const words = withoutSpeakerMarks(cue.words);
  return {
    startMs: cue.startMs,
    endMs: Math.max(cue.endMs, cue.startMs),
    words,
    text: textOf(words),
    newSpeaker: cue.newSpeaker ?? false,
    chinese: cue.chinese ? [cue.chinese] : [],
    isCovered: false,
    cutsChinese: 0,
  };
}

/** Each timed word opens a group, unless it is inside a label such as "[upbeat music]". */
function groupsOf(words: Word[]): Word[][] {
  const groups: Word[][] = [];
  let inLabel = false;
  let hasSpeech = false;
  for (const word of words) {
    const isSpoken = spokenKey(word.text) !== '';
    const opens: boolean = isTimed(word) && !inLabel && hasSpeech && (isSpoken || CHEVRONS.test(word.text));
    if (opens || groups.length === 0) groups.push([]);
    groups.at(-1)?.push(word);
    hasSpeech = isSpoken || (hasSpeech && !opens);
    inLabel = (inLabel || word.text.startsWith('[')) && !word.text.includes(']');
  }
  return groups;
}

/** A lone opening dash says nothing once the line stands alone. Two dashes mark a dialogue, and stay. */
function withoutSpeakerMarks(words: Word[]): Word[] {
  const isDialogue = words.slice(1).some((word) => DASH.test(word.text));
  const kept: Word[] = [];
  let markMs: number | undefined;
  for (const [index, word] of words.entries()) {
    const isOpeningDash = index === 0 && !isDialogue && DASH.test(word.text);
    const text = isOpeningDash ? '' : word.text.replace(CHEVRONS, '');
    if (text) kept.push({ ...word, text, startMs: word.startMs ?? markMs });
    markMs = text ? undefined : word.startMs;
  }
  return kept;
}

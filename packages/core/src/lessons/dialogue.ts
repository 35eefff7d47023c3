import { tokenize, wordKey } from '../text/tokens';
import type { DialogueTurn } from '../wire/lessons';

export const MAX_REPLY_LENGTH = 300;

/** `own` is the learner's own English, which a script cannot judge and so accepts. */
export type ReplyVerdict = 'scripted' | 'own' | 'misfit' | 'notEnglish';

const wordsOf = (text: string) =>
  tokenize(text)
    .map((token) => wordKey(token.text))
    .join(' ');

export function judgeReply({ options, distractors }: DialogueTurn, reply: string): ReplyVerdict {
  if (!tokenize(reply).some(({ isWord }) => isWord)) return 'notEnglish';
  const isReply = (line: string) => wordsOf(line) === wordsOf(reply);
  if (options.some(isReply)) return 'scripted';
  return distractors.some(isReply) ? 'misfit' : 'own';
}

export interface Message {
  turn: DialogueTurn;
  text: string;
}

/** The chat so far, and the turn that waits for a reply. There is none once the script has run out. */
export function playDialogue(
  script: readonly DialogueTurn[],
  replies: readonly string[],
): { messages: Message[]; waiting?: DialogueTurn } {
  const messages: Message[] = [];
  const unsaid = [...replies];
  for (const turn of script) {
    const text = turn.speaker === 'char' ? turn.textEn : unsaid.shift();
    if (text === undefined) return { messages, waiting: turn };
    messages.push({ turn, text });
  }
  return { messages };
}

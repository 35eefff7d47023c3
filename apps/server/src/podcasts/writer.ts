import { tokenize } from '@english-podcast/core/text/tokens';
import { podcastScriptSchema, type PodcastScript } from '@english-podcast/core/wire/podcasts';
import type { ChatClient, ChatMessage } from '../chat/client';
import { assessLevel } from '../level/assess';
import { plainWords, usesPattern } from '../patterns/usage';
import { parseOrExplain } from '../validation';

const ATTEMPTS = 3;
const ANSWER_TIMEOUT_MS = 10 * 60_000;
/** Enough for a minute of speech, and few enough to hear five times. */
const WORDS = { least: 130, most: 320 };
const MAX_LINE_WORDS = 35;

export interface Brief {
  patterns: { number: number; phrase: string }[];
  recentTitles: string[];
}

const INSTRUCTIONS = `You write a daily listening dialogue for Chinese adults learning English.
Make it comprehensible input: one small everyday story with a surprise, told in common words and short sentences.
Bring in three or four less common words, and let the next sentence make the meaning of each clear.
A is a woman and B is a man. They take turns for 16 to 20 lines, about 180 English words in all.
Give every line a natural translation in simplified Chinese.
Answer with JSON only, in this shape:
{"title": "English title", "titleZh": "中文标题", "lines": [{"speaker": "A", "en": "English", "zh": "中文"}]}`;

function describeTask({ patterns, recentTitles }: Brief): string {
  return [
    "Write today's dialogue.",
    ...patterns.map(({ phrase }) => `Use this pattern word for word, filling in its dots: ${phrase}`),
    ...recentTitles.map((title) => `Choose a different subject from: ${title}`),
  ].join('\n');
}

/** Each refusal goes back to the model, which is then asked to correct its script. */
export async function writeScript(
  chat: ChatClient,
  brief: Brief,
  signal: AbortSignal,
): Promise<PodcastScript> {
  const task: ChatMessage[] = [
    { role: 'system', content: INSTRUCTIONS },
    { role: 'user', content: describeTask(brief) },
  ];
  let correction: ChatMessage[] = [];
  for (let attempt = 1; ; attempt += 1) {
    const options = { json: true, temperature: 0.8, timeoutMs: ANSWER_TIMEOUT_MS, signal };
    const answer = await chat.complete([...task, ...correction], options);
    try {
      return acceptScript(answer, brief);
    } catch (error) {
      if (attempt === ATTEMPTS) throw error;
      correction = [
        { role: 'assistant', content: answer },
        { role: 'user', content: `${(error as Error).message}\nSend the whole corrected JSON.` },
      ];
    }
  }
}

function acceptScript(answer: string, { patterns }: Brief): PodcastScript {
  // Some servers wrap the JSON in a code fence even in JSON mode.
  const json: unknown = JSON.parse(answer.replace(/^```(?:json)?|```$/g, ''));
  const written = parseOrExplain(podcastScriptSchema.omit({ patterns: true }), json, 'The script');
  const problem = findProblem(written.lines, patterns);
  if (problem) throw new Error(`The script ${problem}.`);
  // A model's own `say` could make the voice depart from the transcript.
  const lines = written.lines.map(({ speaker, en, zh }) => ({ speaker, en, zh }));
  return { ...written, lines, patterns: patterns.map(({ number }) => number) };
}

function findProblem(lines: PodcastScript['lines'], patterns: Brief['patterns']): string | undefined {
  const english = lines.map((line) => line.en);
  const text = english.join('\n');
  const words = tokenize(text).length;
  if (words < WORDS.least || words > WORDS.most) {
    return `has ${words} English words, and needs ${WORDS.least} to ${WORDS.most}`;
  }
  if (english.some((line) => tokenize(line).length > MAX_LINE_WORDS))
    return `has a line of over ${MAX_LINE_WORDS} words`;
  if (new Set(lines.map((line) => line.speaker)).size < 2) return 'has only one speaker';
  const repeats = (texts: string[]) => new Set(texts).size < texts.length - 1;
  if (repeats(english.map(plainWords)) || repeats(lines.map((line) => line.zh))) return 'repeats its lines';
  const unused = patterns.find(({ phrase }) => !english.some((line) => usesPattern(line, phrase)));
  if (unused) return `does not use "${unused.phrase}"`;
  if (assessLevel(text).level.startsWith('C')) return 'is too hard: use commoner words and shorter sentences';
  return undefined;
}

import { tokenize } from '@english-podcast/core/text/tokens';
import type { Accent } from '@english-podcast/core/wire/lessons';
import { findWordSpans, type Span } from './phonemeSpans';
import { isTitle, spokenForm } from './spokenForm';

const ESPEAK_LANGUAGES: Record<Accent, string> = { us: 'en-us', uk: 'en' };

export interface Transcription {
  phonemes: string;
  /** One for each result of `tokenize`. */
  spans: Span[];
}

interface Clause {
  words: string[];
  /** The mark that ends it, from which the voice takes its tune and its pause. */
  mark: string;
}

export async function transcribeEnglish(text: string, accent: Accent): Promise<Transcription> {
  const spans: Span[] = [];
  let phonemes = '';
  for (const { words, mark } of splitClauses(text)) {
    const offset = phonemes.length;
    const connected = await toPhonemes(words.join(' '), accent);
    const alone = await Promise.all(words.map((word) => toPhonemes(word, accent)));
    for (const [start, end] of findWordSpans(connected, alone)) spans.push([offset + start, offset + end]);
    phonemes += `${connected}${mark} `;
  }
  return { phonemes: phonemes.trimEnd(), spans };
}

function splitClauses(text: string): Clause[] {
  const tokens = tokenize(text);
  const clauses: Clause[] = [];
  let words: string[] = [];
  tokens.forEach((token, index) => {
    const next = tokens[index + 1];
    const gap = text.slice(token.start + token.text.length, next?.start);
    const mark = isTitle(token.text) ? undefined : pauseMark(gap);
    words.push(spokenForm(token.text));
    if (!mark && next) return;
    clauses.push({ words, mark: mark ?? '.' });
    words = [];
  });
  return clauses;
}

function pauseMark(gap: string): string | undefined {
  return gap
    .replace('...', '…')
    .replace(/–|-+/, '—')
    .replace(/[()]/, ',')
    .match(/[;:,.!?—…]/)?.[0];
}

/** eSpeak's few symbols that Kokoro's English voices never met become their nearest. */
async function toPhonemes(text: string, accent: Accent): Promise<string> {
  const { phonemize } = await import('phonemizer');
  const sentences = await phonemize(text, ESPEAK_LANGUAGES[accent]);
  return sentences
    .join(' ')
    .replaceAll('ʲ', 'j')
    .replaceAll('r', 'ɹ')
    .replaceAll('x', 'k')
    .replaceAll('ɬ', 'l')
    .replace(/\p{Mn}/gu, '')
    .replace(/ z(?= |$)/g, 'z')
    .trim();
}

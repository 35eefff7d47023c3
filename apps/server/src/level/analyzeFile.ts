import { plainTextOf } from '../plainText';
import { readSubtitleFile, type SubtitleFile } from '../subtitles/file';
import { assessSentences, type LevelAssessment } from './assess';
import { sentencesOf } from './sentences';

export interface FileAnalysis extends LevelAssessment {
  file: string;
  tokens: { text: string; lemma: string }[];
}

interface Transcript {
  text: string;
  speechMs?: number;
}

const MAX_TEXT_BYTES = 2 * 1024 * 1024;
const CUE_TIMES = /^\s*\d[\d:.,]+ *--> *\d/m;
const NOT_TEXT = /[\0\uFFFD]/;

async function readSubtitles(english: SubtitleFile): Promise<Transcript> {
  const { importSubtitles } = await import('../subtitles/import');
  const { lines } = await importSubtitles({ english });
  return {
    text: lines.map(({ textEn }) => textEn).join('\n'),
    speechMs: lines.reduce((total, { startMs, endMs }) => total + endMs - startMs, 0),
  };
}

async function readTranscript(path: string): Promise<Transcript> {
  const file = await readSubtitleFile(path);
  if (!/\.txt$/i.test(path)) return readSubtitles(file);
  if (file.bytes.length > MAX_TEXT_BYTES) {
    throw new Error(
      `Cannot analyze ${path}: it is larger than the limit of ${MAX_TEXT_BYTES / 1024 / 1024} MB`,
    );
  }
  const { text } = plainTextOf(file.bytes);
  if (NOT_TEXT.test(text))
    throw new Error(`Cannot analyze ${path}: it is not plain text (if it is, save it as UTF-8)`);
  return CUE_TIMES.test(text) ? readSubtitles(file) : { text };
}

/** The level and the words of a subtitle or text file. Figures have no lemma and are left out. */
export async function analyzeFile(file: string): Promise<FileAnalysis> {
  const { text, speechMs } = await readTranscript(file);
  const sentences = sentencesOf(text);
  const tokens = sentences.flat().flatMap(({ text, lemma }) => (lemma ? [{ text, lemma }] : []));
  if (tokens.length === 0) throw new Error(`Cannot analyze ${file}: it holds no English words`);
  return { file, ...assessSentences(sentences, speechMs), tokens };
}

import { eq } from 'drizzle-orm';
import type { Context } from '../context';
import { sha256 } from '../secrets';
import { countHan, simplifierFor } from '../subtitles/chineseText';
import type { DraftLine } from '../subtitles/draft';
import { type Engine, engineFor } from './engines';
import { translations } from './tables';

/** More lines than this waiting for the engine would only time out. */
const MAX_WAITING = 40;
const MAX_FAILURES_IN_A_ROW = 3;

class Translator {
  private readonly engine: Engine | undefined;
  private readonly waiting = new Map<string, Promise<string | undefined>>();
  private turn: Promise<unknown> = Promise.resolve();

  constructor(private readonly context: Context) {
    this.engine = engineFor(context);
  }

  stop(): void {
    this.engine?.stop?.();
  }

  /** Machine-made Chinese for one line, or nothing when none can be had. */
  async translate(textEn: string, before?: string): Promise<string | undefined> {
    const englishHash = sha256(textEn);
    const [cached] = await this.context.db
      .select()
      .from(translations)
      .where(eq(translations.englishHash, englishHash));
    if (cached) return cached.textZh;
    if (!this.waiting.has(englishHash) && this.waiting.size < MAX_WAITING) {
      const work = this.turn
        .then(() => this.ask(englishHash, textEn, before))
        .finally(() => this.waiting.delete(englishHash));
      this.turn = work.catch(() => undefined);
      this.waiting.set(englishHash, work);
    }
    return this.waiting.get(englishHash);
  }

  /** A video's Chinese title: the editor's own, else a machine's, else none. */
  async titleOf(title: string, editorsTitleZh: string | undefined) {
    const titleZh = editorsTitleZh ?? (await this.translate(title)) ?? '';
    return { titleZh, titleZhByMachine: editorsTitleZh === undefined && titleZh !== '' };
  }

  /** Fills in the lines that have no Chinese. Once the engine looks down, the rest are left for later. */
  async fillIn(
    lines: DraftLine[],
    signal: AbortSignal,
    onProgress: (share: number) => void,
  ): Promise<DraftLine[]> {
    const filled = [...lines];
    let failures = 0;
    for (const [index, line] of lines.entries()) {
      if (line.textZh || failures >= MAX_FAILURES_IN_A_ROW) continue;
      signal.throwIfAborted();
      onProgress(index / lines.length);
      const textZh = await this.translate(line.textEn, lines[index - 1]?.textEn);
      failures = textZh ? 0 : failures + 1;
      if (textZh) filled[index] = { ...line, textZh, zhByMachine: true };
    }
    return filled;
  }

  private async ask(englishHash: string, textEn: string, before?: string): Promise<string | undefined> {
    const answer = await this.engine?.translate(textEn, before).catch((err: unknown) => {
      this.context.log.warn({ err }, 'A line could not be translated');
      return undefined;
    });
    // Small models sometimes echo the English, or repeat a phrase without end.
    if (!answer || countHan(answer) === 0 || answer.length > textEn.length * 2 + 10) return undefined;
    const textZh = (await simplifierFor(answer))(answer.replace(/[\s\p{Cc}]+/gu, ' '));
    await this.context.db.insert(translations).values({ englishHash, textZh }).onConflictDoNothing();
    return textZh;
  }
}

const translators = new WeakMap<Context, Translator>();

export function translatorOf(context: Context): Translator {
  const translator = translators.get(context) ?? new Translator(context);
  translators.set(context, translator);
  return translator;
}

import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import { parse } from 'csv-parse';

export interface EcdictRow {
  word: string;
  phonetic: string;
  translation: string;
  /** Oxford marks 3,000 basic words and phrases; Collins marks a wider set of common ones. */
  isBasic: boolean;
  isCommon: boolean;
  tags: string[];
  /** Ranks in the British and American corpora; 0 when unranked. */
  britishRank: number;
  americanRank: number;
  /** Inflections, as in "p:went/d:gone". */
  exchange: string;
}

export async function* readEcdict(): AsyncGenerator<EcdictRow> {
  const path = createRequire(import.meta.url).resolve('ecdict/assets/ecdict.csv');
  const rows: AsyncIterable<string[]> = createReadStream(path).pipe(parse({ fromLine: 2 }));
  for await (const row of rows) {
    const [word = '', phonetic = '', , translation = '', , collins, oxford, tag, bnc, frq, exchange = ''] =
      row;
    yield {
      word,
      phonetic,
      translation,
      isBasic: Number(oxford) > 0,
      isCommon: Number(collins) > 0 || Number(oxford) > 0,
      tags: tag ? tag.split(' ') : [],
      britishRank: Number(bnc),
      americanRank: Number(frq),
      exchange,
    };
  }
}

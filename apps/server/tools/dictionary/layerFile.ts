import { readFileSync } from 'node:fs';
import { packagePath } from '../../src/paths';

export interface LayerRow {
  headword: string;
  senses: string;
  third: string;
  /** The file and line, for a message. */
  place: string;
}

/** The rows of one file of the model-written layer. */
export function readLayerFile(name: string): LayerRow[] {
  const file = `content/dictionary/${name}.tsv`;
  return readFileSync(packagePath(file), 'utf8')
    .split(/\r?\n/)
    .flatMap((line, index) => {
      if (!line.trim() || line.startsWith('#')) return [];
      const place = `${file}, line ${index + 1}`;
      const [headword, senses, third = ''] = line.split('\t').map((cell) => cell.trim());
      if (!headword || !senses) throw new Error(`${place}: expected a headword, a tab and its senses.`);
      return { headword, senses, third, place };
    });
}

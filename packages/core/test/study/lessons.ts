import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'yaml';

const folder = new URL('../../../../content/lessons/', import.meta.url);

/** The starter lessons' texts, without the inflections and dictionary entries that the server adds. */
export const lessons = readdirSync(folder, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => {
    const lesson = parse(readFileSync(new URL(`${name}/lesson.yaml`, folder), 'utf8'));
    return {
      ...lesson,
      id: name,
      words: lesson.words.map((word) => ({ ...word, entry: null, forms: [] })),
      dialogueScript: lesson.dialogueScript.map((turn) => ({ options: [], distractors: [], ...turn })),
    };
  });

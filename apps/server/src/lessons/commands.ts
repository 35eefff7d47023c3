import { readdir } from 'node:fs/promises';
import { join, parse } from 'node:path';
import { wordKey } from '@english-podcast/core/text/tokens';
import type { Lesson, LessonDraft } from '@english-podcast/core/wire/lessons';
import type { Command } from 'commander';
import { callEditorApi, editorCommand } from '../cli/editorApi';
import { print } from '../cli/terminal';
import { cannotRead } from '../fileFault';
import { buildForm, readDocument } from '../publishing/editorFiles';
import { parseOrExplain } from '../validation';

async function findRecordings(folder: string, { words }: LessonDraft): Promise<Record<string, string>> {
  const names = await readdir(folder).catch(cannotRead(folder));
  const fileName = (text: string) => wordKey(text).replace(/[\s_-]+/g, ' ');
  return Object.fromEntries(
    words.map(({ word }, index) => {
      const found = names.filter((name) => fileName(parse(name).name) === fileName(word));
      if (found.length !== 1)
        throw new Error(`${folder} must hold one file named "${word}", and has ${found.length}.`);
      return [`audio.${index}`, join(folder, found[0]!)];
    }),
  );
}

export function addLessonCommands(program: Command): void {
  editorCommand(program, 'add-lesson <file>')
    .description('publish a lesson from a YAML file')
    .requiredOption('--illustration <file>', 'the scene, as SVG, PNG, JPEG or WebP')
    .option('--recordings <dir>', 'a recording of every word, each named after its word')
    .action(
      async (file: string, options: { illustration: string; recordings?: string }, command: Command) => {
        const { lessonDraftSchema } = await import('@english-podcast/core/wire/lessons');
        const draft = parseOrExplain(lessonDraftSchema, await readDocument(file), file);
        const recordings = options.recordings ? await findRecordings(options.recordings, draft) : {};
        const form = await buildForm(draft, { illustration: options.illustration, ...recordings });
        const { id, voice } = await callEditorApi<Lesson>(command, 'POST', '/editor/lessons', form);
        print(
          `Published lesson ${id}, in a ${voice.synthetic ? 'synthetic' : 'recorded'} ${voice.accent} voice.`,
        );
      },
    );
}

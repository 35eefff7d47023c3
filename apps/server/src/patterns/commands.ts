import type { Pattern } from '@english-podcast/core/wire/patterns';
import type { Command } from 'commander';
import { callEditorApi, editorCommand } from '../cli/editorApi';
import { print } from '../cli/terminal';
import { buildForm, readDocument } from '../publishing/editorFiles';
import { parseOrExplain } from '../validation';

export function addPatternCommands(program: Command): void {
  editorCommand(program, 'add-patterns <file>')
    .description('publish a sentence pattern, or a list of them, from a YAML file')
    .option('--audio <file>', 'a recording of the spoken sentence, for a file with one pattern')
    .action(async (file: string, { audio }: { audio?: string }, command: Command) => {
      const { patternDraftSchema } = await import('@english-podcast/core/wire/patterns');
      const drafts = [await readDocument(file)]
        .flat()
        .map((item, index) => parseOrExplain(patternDraftSchema, item, `${file}, item ${index + 1},`));
      if (drafts.length === 0) throw new Error(`${file} holds no pattern.`);
      if (audio && drafts.length > 1)
        throw new Error(`--audio is for one pattern, and ${file} has ${drafts.length}.`);
      const repeated = drafts.find(
        ({ number }, index) => drafts.findIndex((other) => other.number === number) < index,
      );
      if (repeated) throw new Error(`${file} number: ${repeated.number} is used twice.`);

      for (const draft of drafts) {
        const form = await buildForm(draft, { audio });
        const { number, phrase } = await callEditorApi<Pattern>(command, 'POST', '/editor/patterns', form);
        print(`Published pattern ${number}: ${phrase}`);
      }
    });
}

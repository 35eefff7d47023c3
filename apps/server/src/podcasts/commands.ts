import type { PodcastEpisode } from '@english-podcast/core/wire/podcasts';
import type { Command } from 'commander';
import { callEditorApi, editorCommand } from '../cli/editorApi';
import { print } from '../cli/terminal';
import { buildForm, readDocument } from '../publishing/editorFiles';
import { parseOrExplain } from '../validation';

interface Options {
  date: string;
  audioEn?: string;
  audioZh?: string;
}

export function addPodcastCommands(program: Command): void {
  editorCommand(program, 'add-podcast <file>')
    .description("publish a date's podcast from a YAML script")
    .requiredOption('--date <YYYY-MM-DD>', 'the day on which it is heard')
    .option('--audio-en <file>', 'a recording of the English dialogue')
    .option('--audio-zh <file>', 'a recording of the Chinese dialogue')
    .action(async (file: string, { date, audioEn, audioZh }: Options, command: Command) => {
      const { podcastDraftSchema } = await import('@english-podcast/core/wire/podcasts');
      const draft = parseOrExplain(
        podcastDraftSchema,
        { ...((await readDocument(file)) as object), date },
        file,
      );
      const form = await buildForm(draft, { audioEn, audioZh });
      if (!audioEn && !audioZh) print('The server speaks the script now, which takes a few minutes.');
      const { title } = await callEditorApi<PodcastEpisode>(command, 'POST', '/editor/podcasts', form);
      print(`Published "${title}" for ${date}.`);
    });
}

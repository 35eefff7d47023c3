import { writeFile } from 'node:fs/promises';
import { VIDEO_LEVELS } from '@english-podcast/core/levels';
import { type Command, Option } from 'commander';
import { callEditorApi, editorCommand } from '../../cli/editorApi';
import { formOf } from '../../cli/form';
import { print } from '../../cli/terminal';
import { fileFault } from '../../fileFault';
import { describeDropped } from '../../subtitles/commands';
import type { EditorVideo, Revision } from '../schemas';
import {
  categoryOption,
  type Options,
  parseMoment,
  requireChange,
  textFields,
  withTextOptions,
} from './options';
import { firstPage, printTable } from './print';

const videoPath = (id: string) => `/editor/videos/${encodeURIComponent(id)}`;

function printVideos(videos: EditorVideo[]): void {
  printTable(
    videos.map(({ id, state, curatedAt, categoryId, level, title }) => [
      id,
      state,
      `${curatedAt.slice(0, 16)}Z`,
      categoryId,
      level,
      title,
    ]),
  );
}

export function addVideoCommands(program: Command): void {
  editorCommand(program, 'videos')
    .description('the catalogue, newest pick first')
    .addOption(categoryOption())
    .action(async ({ category }: Options, command: Command) => {
      printVideos(await firstPage(command, '/editor/videos', { categoryId: category }));
    });

  withTextOptions(editorCommand(program, 'edit <id>'))
    .description("change a video's titles, reason, category or level")
    .addOption(categoryOption())
    .addOption(new Option('--level <level>', 'auto is the assessed level').choices([...VIDEO_LEVELS, 'auto']))
    .action(async (id: string, options: Options, command: Command) => {
      const level = options.level === 'auto' ? null : options.level;
      const change = { ...textFields(options), level };
      requireChange(change);
      printVideos([await callEditorApi(command, 'PATCH', videoPath(id), change)]);
    });

  editorCommand(program, 'schedule <id>')
    .description('set when learners first see a video; also brings back a withdrawn one')
    .argument('<time>', '2027-03-01, "2027-03-01 07:00" or now', parseMoment)
    .action(async (id: string, publishAt: string, _options: object, command: Command) => {
      printVideos([await callEditorApi(command, 'PATCH', videoPath(id), { publishAt })]);
    });

  editorCommand(program, 'withdraw <id>')
    .description('take a video off show')
    .option('--delete-media', 'also free its disk space')
    .action(async (id: string, { deleteMedia }: { deleteMedia?: boolean }, command: Command) => {
      printVideos([await callEditorApi(command, 'POST', `${videoPath(id)}/withdraw`, { deleteMedia })]);
    });

  editorCommand(program, 'export-track <id> <file>')
    .description("save a video's subtitles as bilingual WebVTT, to correct them")
    .action(async (id: string, file: string, _options: object, command: Command) => {
      const track = await callEditorApi<{ revision: number; vtt: string }>(
        command,
        'GET',
        `${videoPath(id)}/track`,
      );
      await writeFile(file, track.vtt, { flag: 'wx' }).catch((error: NodeJS.ErrnoException) => {
        throw error.code === 'EEXIST'
          ? new Error(`${file} exists, and may hold corrections: choose another name.`)
          : new Error(fileFault('write', file, error));
      });
      print(`Saved revision ${track.revision} as ${file}.`);
    });

  editorCommand(program, 'import-track <id> <file>')
    .description("replace a video's subtitles with a corrected file, as a new revision")
    .action(async (id: string, file: string, _options: object, command: Command) => {
      const form = await formOf({}, { subtitles: file });
      const { revision, lineCount, dropped } = await callEditorApi<Revision>(
        command,
        'PUT',
        `${videoPath(id)}/track`,
        form,
      );
      for (const cue of dropped) print(describeDropped(cue));
      print(`Revision ${revision} has ${lineCount} lines.`);
    });
}

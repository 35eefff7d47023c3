import { VIDEO_LEVELS } from '@english-podcast/core/levels';
import { type Command, Option } from 'commander';
import { callEditorApi, editorCommand } from '../../cli/editorApi';
import { formOf } from '../../cli/form';
import { print } from '../../cli/terminal';
import { describeDropped } from '../../subtitles/commands';
import type { CandidateView } from '../schemas';
import { categoryOption, type Options, parseMoment, textFields, withTextOptions } from './options';
import { firstPage, follow } from './print';

const candidatePath = (id: string) => `/editor/candidates/${encodeURIComponent(id)}`;

export function addQueueCommands(program: Command): void {
  withIngestOptions(
    editorCommand(program, 'add <file-or-url>').addOption(categoryOption().makeOptionMandatory()),
  )
    .description('add a video: a local file with --subtitles, or an address')
    .action(async (target: string, options: Options, command: Command) => {
      const isAddress = /^[a-z][\w+.-]*:\/\//i.test(target);
      if (!isAddress && !options.subtitles) throw new Error('A local file needs --subtitles FILE.');
      const form = await ingestForm({ ...options, [isAddress ? 'url' : 'video']: target });
      print(isAddress ? 'Asking the platform' : 'Uploading');
      await followIngest(command, await callEditorApi(command, 'POST', '/editor/videos', form));
    });

  editorCommand(program, 'queue')
    .description('the videos that wait for an editor, with the reasons')
    .addOption(categoryOption())
    .option('--status <status>', 'others instead: dropped, outscored, deferred, rejected, published, removed')
    .action(async ({ category, status }: Options, command: Command) => {
      const items = await firstPage<CandidateView>(command, '/editor/candidates', {
        categoryId: category,
        status,
      });
      for (const candidate of items) printCandidate(candidate);
      if (items.length === 0) print(status ? `No video is ${status}.` : 'Nothing is waiting.');
    });

  withIngestOptions(editorCommand(program, 'approve <id>').addOption(categoryOption()))
    .description('publish a video from the queue')
    .action(async (id: string, options: Options, command: Command) => {
      const form = await ingestForm(options);
      const body = [...form.keys()].length > 0 ? form : {};
      await followIngest(command, await callEditorApi(command, 'POST', `${candidatePath(id)}/approve`, body));
    });

  editorCommand(program, 'reject <ids...>')
    .description('turn videos down for good')
    .option('--reason <text>', 'why, for the record')
    .action(async (ids: string[], { reason }: Options, command: Command) => {
      for (const id of ids) {
        const { title } = await callEditorApi<CandidateView>(command, 'POST', `${candidatePath(id)}/reject`, {
          reason,
        });
        print(`Rejected "${title}".`);
      }
    });
}

function withIngestOptions(command: Command): Command {
  return withTextOptions(command)
    .option('--subtitles <file>', 'English or bilingual subtitles')
    .option('--zh <file>', 'a separate Chinese track')
    .option('--timing <file>', 'an automatic track to take word times from')
    .option('--thumbnail <file>', 'a JPEG, PNG or WebP picture')
    .addOption(new Option('--level <level>', 'in place of the assessed level').choices(VIDEO_LEVELS))
    .option('--channel <text>', 'who made it')
    .option('--licence <text>', 'the licence or permission, shown to learners')
    .option('--credit <text>', 'the credit line')
    .option('--at <time>', 'when learners first see it (default: now)', parseMoment)
    .option('--no-wait', 'return once the ingest is queued');
}

function ingestForm(options: Options): Promise<FormData> {
  const { url, level, channel, licence, credit, at, video, subtitles, zh, timing, thumbnail } = options;
  const fields = { ...textFields(options), url, level, channel, licence, credit, publishAt: at };
  return formOf(fields, { subtitles, zh, timing, thumbnail, video });
}

async function followIngest(command: Command, { id }: CandidateView): Promise<void> {
  const { wait, at, title } = command.opts<{ wait: boolean; at?: string; title?: string }>();
  if (!wait) return print(`Queued as ${id}.`);
  let shown = '';
  const outcome = await follow<CandidateView>(command, candidatePath(id), ({ status, progress }) => {
    if (status !== 'approved') return 'over';
    const step = progress ?? 'Queued';
    if (step !== shown) print((shown = step));
    return 'going';
  });
  if (outcome.status !== 'published') throw new Error(outcome.reason);
  for (const cue of outcome.droppedCues) print(describeDropped(cue));
  print(`${at ? 'Scheduled' : 'Published'} "${title ?? outcome.title}" as ${id}.`);
}

function printCandidate({
  id,
  categoryId,
  status,
  title,
  channel,
  facts,
  url,
  reason,
  progress,
}: CandidateView): void {
  const length = facts?.durationSec && `${Math.max(1, Math.round(facts.durationSec / 60))} min`;
  print(`${id}  ${categoryId}  ${status}  ${title}`);
  print(`  ${[channel, facts?.level, length, url ?? 'local file'].filter(Boolean).join(' · ')}`);
  print(`  ${progress ?? reason}`);
}

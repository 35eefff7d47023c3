import type { List } from '@english-podcast/core/wire/common';
import type { Command } from 'commander';
import { callEditorApi, editorCommand } from '../../cli/editorApi';
import { print } from '../../cli/terminal';
import type { SourceView } from '../schemas';
import { categoryOption, type Options, requireChange } from './options';
import { firstPage, printTable } from './print';

const SOURCES = '/editor/sources';
const sourcePath = (id: string) => `${SOURCES}/${encodeURIComponent(id)}`;

function printSources(sources: SourceView[]): void {
  printTable(
    sources.map(({ id, categoryId, enabled, permission, lastError, url }) => [
      id,
      categoryId,
      enabled ? 'on' : 'off',
      permission ? 'permitted' : '',
      lastError ? `${url} (failed: ${lastError})` : url,
    ]),
  );
}

export function addSourceCommands(program: Command): void {
  const sources = program.command('sources').description('the channels and feeds that the daily scan reads');

  editorCommand(sources, 'list')
    .description('every source, and whether it is on')
    .action(async (_options: object, command: Command) =>
      printSources(await firstPage(command, SOURCES, {})),
    );

  editorCommand(sources, 'add <url>')
    .description('add a channel or an RSS feed, and turn it on')
    .addOption(categoryOption().makeOptionMandatory())
    .requiredOption('--name <text>', 'its name on the platform, which each scan checks')
    .option('--permission <note>', 'who allowed its videos to be published')
    .action(async (url: string, { category, name, permission }: Options, command: Command) => {
      printSources([
        await callEditorApi(command, 'POST', SOURCES, { url, categoryId: category, name, permission }),
      ]);
    });

  for (const verb of ['enable', 'disable']) {
    editorCommand(sources, `${verb} [ids...]`)
      .description(`${verb} the daily scan for some sources`)
      .option('--all', 'for every source')
      .action((ids: string[], { all }: { all?: boolean }, command: Command) =>
        turn(command, verb === 'enable', all ? 'all' : ids),
      );
  }

  editorCommand(sources, 'edit <id>')
    .description('rename a source, move it, or record permission')
    .addOption(categoryOption())
    .option('--name <text>', 'its name on the platform')
    .option('--permission <note>', 'who allowed its videos to be published; "" takes it back')
    .action(async (id: string, { category, name, permission }: Options, command: Command) => {
      const change = { categoryId: category, name, permission: permission === '' ? null : permission };
      requireChange(change);
      printSources([await callEditorApi(command, 'PATCH', sourcePath(id), change)]);
    });

  editorCommand(sources, 'remove <id>')
    .description('delete a source; its videos stay')
    .action(async (id: string, _options: object, command: Command) => {
      print(`Removed ${(await callEditorApi<SourceView>(command, 'DELETE', sourcePath(id))).name}.`);
    });
}

async function turn(command: Command, enabled: boolean, ids: string[] | 'all'): Promise<void> {
  if (ids.length === 0) throw new Error('Name some sources, or pass --all.');
  const changed: SourceView[] = [];
  if (ids === 'all')
    changed.push(...(await callEditorApi<List<SourceView>>(command, 'PATCH', SOURCES, { enabled })).items);
  else for (const id of ids) changed.push(await callEditorApi(command, 'PATCH', sourcePath(id), { enabled }));
  printSources(changed);
  if (enabled) print('They are scanned once a day. To scan now: english-podcast scan');
}

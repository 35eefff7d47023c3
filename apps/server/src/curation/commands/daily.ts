import type { Command } from 'commander';
import { callEditorApi, editorCommand } from '../../cli/editorApi';
import { print } from '../../cli/terminal';
import type { Overview, RunView } from '../schemas';
import { follow, printTable } from './print';

const gigabytes = (bytes: number) => (bytes / 1024 ** 3).toFixed(2);

export function addDailyCommands(program: Command): void {
  editorCommand(program, 'status')
    .description('days since the last pick in each category, failing sources and disk use')
    .action(async (_options: object, command: Command) => {
      const overview = await callEditorApi<Overview>(command, 'GET', '/editor/overview');
      const rows = overview.categories.map(({ categoryId, daysSinceLastPick, waiting, enabledSources }) =>
        [categoryId, daysSinceLastPick ?? 'never', waiting, enabledSources].map(String),
      );
      printTable([['Category', 'Days since last pick', 'Waiting', 'Sources on'], ...rows]);
      for (const { id, lastError } of overview.failingSources) print(`Source ${id} failed: ${lastError}`);
      print(`Media: ${gigabytes(overview.storedBytes)} of ${gigabytes(overview.budgetBytes)} GB`);
    });

  editorCommand(program, 'scan')
    .description('scan the enabled sources now')
    .action((_options: object, command: Command) => followRun(command, '/editor/scans'));

  editorCommand(program, 'check-removed')
    .description('ask the platform now whether published videos are still there')
    .action((_options: object, command: Command) => followRun(command, '/editor/removal-checks'));
}

async function followRun(command: Command, path: string): Promise<void> {
  const { id } = await callEditorApi<RunView>(command, 'POST', path);
  let shown = 0;
  const run = await follow<RunView>(command, `/editor/runs/${id}`, ({ state, lines }) => {
    for (const line of lines.slice(shown, state === 'failed' ? -1 : undefined)) print(line);
    shown = lines.length;
    return state === 'running' ? 'going' : 'over';
  });
  if (run.state === 'failed') throw new Error(run.lines.at(-1));
}

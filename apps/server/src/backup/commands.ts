import type { Command } from 'commander';
import { dataDirOption } from '../cli/editorApi';

async function settingsFor({ dataDir }: { dataDir: string }) {
  const { readSettings } = await import('../settings');
  return readSettings({ ...process.env, DATA_DIR: dataDir });
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <folder>')
    .description(
      'copy the database and the media into a new folder (stop the server first if it is embedded)',
    )
    .addOption(dataDirOption())
    .action(async (folder: string, options: { dataDir: string }) => {
      const { backUp } = await import('./backUp');
      await backUp(await settingsFor(options), folder);
      console.log(`Backed up to ${folder}.`);
    });

  program
    .command('restore <folder>')
    .description('fill a new data folder, or the empty database in DATABASE_URL, from a backup')
    .addOption(dataDirOption())
    .action(async (folder: string, options: { dataDir: string }) => {
      const { restore } = await import('./restore');
      await restore(await settingsFor(options), folder);
      console.log(`Restored from ${folder}.`);
    });
}

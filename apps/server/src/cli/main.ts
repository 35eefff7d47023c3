#!/usr/bin/env node
import { Command } from 'commander';
import packageJson from '../../../../package.json';
import { addBackupCommands } from '../backup/commands';
import { addBillingCommands } from '../billing/commands';
import { addCurationCommands } from '../curation/commands';
import { addLessonCommands } from '../lessons/commands';
import { addLevelCommands } from '../level/commands';
import { addPatternCommands } from '../patterns/commands';
import { addPodcastCommands } from '../podcasts/commands';
import { addSubtitleCommands } from '../subtitles/commands';
import { dataDirOption } from './editorApi';
import { withoutControlCodes } from './terminal';

const program = new Command('english-podcast')
  .description(packageJson.description)
  .version(packageJson.version)
  .showSuggestionAfterError(false);

program
  .command('serve')
  .description('serve the API, the media and the web app on one port')
  .option('--port <number>', 'the port (default: 4600, env: PORT)')
  .addOption(dataDirOption())
  .action(async (options: { port?: string; dataDir: string }) => (await import('./serve')).serve(options));

addSubtitleCommands(program);
addLevelCommands(program);
addCurationCommands(program);
addPodcastCommands(program);
addLessonCommands(program);
addPatternCommands(program);
addBillingCommands(program);
addBackupCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  const message = error instanceof Error ? error.message : String(error);
  console.error(withoutControlCodes(message.split('\n')[0] ?? ''));
  process.exit(1);
}

import type { Command } from 'commander';
import { addDailyCommands } from './commands/daily';
import { addQueueCommands } from './commands/queue';
import { addSourceCommands } from './commands/sources';
import { addVideoCommands } from './commands/videos';

export function addCurationCommands(program: Command): void {
  addQueueCommands(program);
  addDailyCommands(program);
  addVideoCommands(program);
  addSourceCommands(program);
}

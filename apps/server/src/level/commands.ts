import type { Command } from 'commander';

export function addLevelCommands(program: Command): void {
  void program;
}

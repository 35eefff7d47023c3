import type { Command } from 'commander';

export function addCurationCommands(program: Command): void {
  void program;
}

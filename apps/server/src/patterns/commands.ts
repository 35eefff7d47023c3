import type { Command } from 'commander';

export function addPatternCommands(program: Command): void {
  void program;
}

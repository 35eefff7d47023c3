import type { Entitlement } from '@english-podcast/core/wire/billing';
import type { Command } from 'commander';
import { callEditorApi, editorCommand } from '../cli/editorApi';

export function addBillingCommands(program: Command): void {
  editorCommand(program, 'grant-pro <learner>')
    .description('give Pro to a learner, named by email address or account id')
    .option('--months <count>', 'how long', Number, 12)
    .action(async (learner: string, { months }: { months: number }, command: Command) => {
      const { expiresAt } = await callEditorApi<Entitlement>(command, 'POST', '/editor/pro', {
        learner,
        months,
      });
      console.log(`${learner} is Pro until ${expiresAt?.slice(0, 10)}.`);
    });
}

import type { Command } from 'commander';
import { eraseCustomer } from '../privacy/erase';
import { findRecord } from '../queries/record.queries';
import { ORG } from './options';
import { withOrganisation } from './withOrganisation';

export function addErasureCommands(program: Command): void {
  program
    .command('erase-customer')
    .description(
      "erase a household's personal data for good; the server may be running",
    )
    .argument('<id>', "the customer's id, as their page in the app shows it")
    .addOption(ORG)
    .option('--yes', 'go ahead; it cannot be undone')
    .action((id: string, { org, yes }: { org: string; yes?: boolean }) =>
      withOrganisation(org, (core, orgId) => {
        const customer = findRecord({ ...core.parts, orgId }, 'customers', id);
        if (customer && !yes) {
          throw new Error(
            `This erases ${JSON.stringify(customer.name)} for good. Add --yes to go ahead.`,
          );
        }
        const { taskIds, visitIds } = eraseCustomer(core, orgId, id);
        console.log(
          `Erased the customer (tasks: ${taskIds.length}, visits: ${visitIds.length}). Each device follows at its next sync.`,
        );
      }),
    );
}

import type { Command } from 'commander';
import { nameField } from '../../domain/fields';
import { createApiKey, revokeApiKey } from '../platform/apiKeys';
import { listApiKeys } from '../queries/apiKey.queries';
import { checkedOption, ORG } from './options';
import { withOrganisation } from './withOrganisation';

interface KeyFlags {
  org: string;
  name: string;
}

const NAME = checkedOption(
  '--name <name>',
  'the name of the key, such as that of the system that uses it',
  nameField,
);

export function addApiKeyCommands(program: Command): void {
  program
    .command('create-api-key')
    .description('print a new key for the platform API, alone on the last line')
    .addOption(ORG)
    .addOption(NAME)
    .action(async ({ org, name }: KeyFlags) => {
      const secret = await withOrganisation(org, (core, orgId) =>
        createApiKey(core, orgId, name),
      );
      console.log(`The key "${name}" is shown only this once:\n${secret}`);
    });

  program
    .command('list-api-keys')
    .description('list the keys in use, and when each was made')
    .addOption(ORG)
    .action(async ({ org }: KeyFlags) => {
      const keys = await withOrganisation(org, ({ parts: { store } }, orgId) =>
        listApiKeys({ store, orgId }),
      );
      const lines = keys.map(({ createdAt, name }) => `${createdAt}  ${name}`);
      console.log(lines.join('\n') || 'No key is in use.');
    });

  program
    .command('revoke-api-key')
    .description('stop a key from working, at once and for good')
    .addOption(ORG)
    .addOption(NAME)
    .action(async ({ org, name }: KeyFlags) => {
      await withOrganisation(org, (core, orgId) =>
        revokeApiKey(core, orgId, name),
      );
      console.log(`Revoked the key "${name}".`);
    });
}

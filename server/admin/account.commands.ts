import { Option, type Command } from 'commander';
import { invitationLinks, newMemberSchema } from '../../domain/account';
import type { User } from '../../domain/user';
import type { Core, CoreOptions } from '../core';
import { findMemberByLogin } from '../queries/member.queries';
import { checkedOption, ORG } from './options';
import { readCommandOptions, requireDatabase, withCore } from './withCore';

interface CodeFlags {
  org: string;
  login: string;
  print?: boolean;
}

const { shape } = newMemberSchema;
const NAME = checkedOption(
  '--name <name>',
  "the planner's name",
  shape.displayName,
);
const LOGIN = checkedOption(
  '--login <login>',
  'an e-mail address or a mobile number',
  shape.login,
);
const PRINT = new Option(
  '--print',
  'print the code even where it could be sent by mail or SMS',
);

/** A printed code stands alone on the last line. */
async function giveCode(
  options: CoreOptions,
  { org, login, print }: CodeFlags,
  choose: (core: Core) => Pick<User, 'id' | 'orgId'>,
) {
  const { expiresAt, toPassOn } = await withCore(
    print ? { ...options, messengers: {} } : options,
    core => {
      const { id, orgId } = choose(core);
      return core.accounts.sendCode({ orgId }, id);
    },
  );
  if (!toPassOn) {
    console.log(
      `A code was sent to ${login}. It works once, until ${expiresAt}.`,
    );
    return;
  }
  const place = options.publicUrl
    ? invitationLinks(options.publicUrl, { organisation: org, login }).browser
    : '"New here, or forgot your password?" on the sign-in screen';
  console.log(`${login} of "${org}" can choose a password at ${place}`);
  console.log(`This code works once, until ${expiresAt}:\n${toPassOn.code}`);
}

export function addAccountCommands(program: Command): void {
  program
    .command('create-org')
    .description(
      'create an organisation, and give its first planner a sign-in code',
    )
    .addOption(ORG)
    .addOption(NAME)
    .addOption(LOGIN)
    .addOption(PRINT)
    .action((flags: CodeFlags & { name: string }) =>
      giveCode(readCommandOptions(), flags, ({ accounts, parts }) =>
        parts.store.transaction(() =>
          accounts.enrol(
            { orgId: accounts.createOrganisation(flags.org) },
            { role: 'planner', displayName: flags.name, login: flags.login },
          ),
        ),
      ),
    );

  program
    .command('issue-code')
    .description(
      'give someone a sign-in code, with which to choose a new password',
    )
    .addOption(ORG)
    .addOption(LOGIN)
    .addOption(PRINT)
    .action((flags: CodeFlags) => {
      const options = readCommandOptions();
      const { org: organisation, login } = flags;
      requireDatabase(options.dataDir);
      return giveCode(options, flags, ({ parts }) => {
        const member = findMemberByLogin(parts.store, { organisation, login });
        if (!member) {
          throw new Error(
            `No organisation "${organisation}" has the login ${login}.`,
          );
        }
        return member;
      });
    });
}

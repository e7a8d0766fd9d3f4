import type { Core } from '../core';
import { readCommandOptions, requireDatabase, withCore } from './withCore';

export function withOrganisation<Result>(
  shortName: string,
  work: (core: Core, orgId: string) => Result,
): Promise<Result> {
  const options = readCommandOptions();
  requireDatabase(options.dataDir);
  return withCore(options, core => {
    const orgId = core.accounts.findOrganisation(shortName);
    if (!orgId) {
      throw new Error(`There is no organisation "${shortName}".`);
    }
    return work(core, orgId);
  });
}

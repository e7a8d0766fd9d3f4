import { randomUUID } from 'node:crypto';
import { createApiKey } from '../../../server/platform/apiKeys';
import { connect } from '../../support/wire';

/** A client that holds a new key, and follows the feed as an integrator would. */
export function connectPlatform(server, orgId, name = randomUUID()) {
  const client = connect(server.url, {
    accessToken: createApiKey(server, orgId, name),
  });

  async function news(limit = 200) {
    const visits = [];
    let page;
    do {
      page = await client.expectOk(
        'GET',
        `/api/v1/visits?since=${client.cursor}&limit=${limit}`,
      );
      visits.push(...page.visits);
      client.cursor = page.cursor;
    } while (page.more);
    return visits;
  }

  const save = async (list, records) =>
    (await client.expectOk('POST', `/api/v1/${list}`, { [list]: records }))
      .results;

  return Object.assign(client, { news, save });
}

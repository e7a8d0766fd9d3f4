import { COLLECTIONS } from './sight';
import { demand, isSame } from './verdict';

export const unsettledOn = ({ disk }) =>
  disk.query(
    `SELECT * FROM outbox JOIN payloads USING (id) WHERE state IN ('pending', 'failed')`,
  );

function rowsOn({ disk }, collection: string) {
  return new Map<string, unknown>(
    disk
      .query(`SELECT * FROM ${collection}`)
      .map(row => [row.id, { ...row, rest: JSON.parse(row.rest) }]),
  );
}

export function checkInstall(fresh, sight: Record<string, Set<string>>) {
  for (const collection of COLLECTIONS.filter(
    name => !/users|erasures/.test(name),
  )) {
    const rows = rowsOn(fresh, collection);
    const missing = [...sight[collection]].filter(id => !rows.has(id));
    demand(
      missing.length === 0,
      'A fresh install lacks some of its user’s work.',
      {
        user: fresh.name,
        collection,
        missing,
      },
    );
  }
}

/** A phone may have more than a fresh install only for the sake of a draft or unsettled work. */
export function checkAgainstInstall(phone, fresh) {
  const { query } = phone.disk;
  const holdsWork =
    unsettledOn(phone).length + query('SELECT 1 FROM drafts').length > 0;
  const spared = holdsWork
    ? query(`SELECT collection || id AS key FROM removals
 UNION SELECT collection || id FROM shadows WHERE record IS NULL`)
    : [];
  for (const collection of COLLECTIONS) {
    const [used, installed] = [
      rowsOn(phone, collection),
      rowsOn(fresh, collection),
    ];
    for (const id of new Set([...used.keys(), ...installed.keys()])) {
      demand(
        installed.has(id)
          ? isSame(used.get(id), installed.get(id))
          : spared.some(({ key }) => key === collection + id),
        'A device differs from a fresh install.',
        {
          user: phone.name,
          collection,
          used: used.get(id),
          fresh: installed.get(id),
        },
      );
    }
  }
}

const HIDDEN_SUBMITS = `
  SELECT payload FROM outbox JOIN payloads USING (id)
    LEFT JOIN visits ON visits.id = payload ->> 'id'
    LEFT JOIN tasks ON tasks.id = visits.taskId
  WHERE action = 'submit' AND isRedacted IS NULL AND state IN ('pending', 'sent')
    AND (visits.id IS NULL OR (tasks.visitId IS NULL AND late IS NULL AND status = 'InProgress'))`;

/** It holds at any moment, but for the pull that replaces a restored server's records. */
export function checkScreen({ name, disk }, isCalm: boolean) {
  const [hidden] = disk.query(HIDDEN_SUBMITS);
  const isRecovering = () =>
    disk.query('SELECT * FROM syncState')[0].restoredAt !== null;
  demand(
    !hidden || (!isCalm && isRecovering()),
    'A submitted task flipped back.',
    { name, hidden },
  );
}

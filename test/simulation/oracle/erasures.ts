import type { Mirror } from './mirror';
import { demand } from './verdict';

const textOf = (query: (sql: string) => any[]) =>
  JSON.stringify(
    query(`SELECT name FROM sqlite_master WHERE type = 'table'`).map(
      ({ name }) => query(`SELECT * FROM ${name}`),
    ),
  );

export type Erasures = ReturnType<typeof createErasures>;

/** Knows which work an erasure must take, and which it must leave alone. */
export function createErasures(mirror: Mirror) {
  const erasures: { customer; doomed: string[]; spared: string[] }[] = [];

  return {
    note(customerId: string) {
      const customer = mirror.get('customers', customerId);
      const erasure = { customer, doomed: [], spared: [] };
      for (const task of mirror.all('tasks', mirror.ownerOf(customerId)!)) {
        if (task.addressId === customer.addressId) {
          const isTheirs = [undefined, customerId].includes(task.customerId);
          erasure[isTheirs ? 'doomed' : 'spared'].push(task.id);
        }
      }
      erasures.push(erasure);
    },

    hasTouched: (addressId: string) =>
      erasures.some(({ customer }) => customer.addressId === addressId),

    /** A task that the server had yet to hear of may go either way. */
    mayTake: ({ taskId, addressId, customerId }) =>
      erasures.some(
        ({ customer, spared }) =>
          customer.id === customerId ||
          (customer.addressId === addressId && !spared.includes(taskId)),
      ),

    checkGone(visits, host, phones) {
      const doomed = visits.filter(({ taskId }) =>
        erasures.some(erasure => erasure.doomed.includes(taskId)),
      );
      const secrets = [
        ...erasures.map(({ customer }) => customer.name),
        ...doomed.flatMap(({ notes, signature }) => [
          notes,
          signature.signerName,
        ]),
      ];
      const fileIds = doomed.flatMap(({ media }) => media.map(({ id }) => id));
      const holders = [{ name: 'the server', disk: host }, ...phones];
      for (const { name, disk } of secrets.length > 0 ? holders : []) {
        const text = textOf(disk.query);
        const left = [
          ...secrets.filter(secret => text.includes(secret)),
          ...fileIds.filter(id => disk.fileNamed?.(id)),
        ];
        const place = text.indexOf(left[0]);
        const around = text.substring(place - 600, place + 600);
        demand(left.length === 0, 'An erased household is still stored.', {
          name,
          left,
          around,
        });
      }
    },
  };
}

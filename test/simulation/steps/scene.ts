import { findRecords } from '../../../src/services/database/queries/record.queries';
import { intent } from '../../support/samples';
import type { Chance } from '../world/chance';
import { Interruption, type Phone } from '../world/phone';
import type { World } from '../world/world';

export type Scene = ReturnType<typeof createScene>;

/** One kind of step. `weight` is how often it comes up, beside the others. */
export interface StepKind {
  weight: number;
  play(scene: Scene): unknown;
}

/** What a step works with: one person, what their screen shows, and chance of its own. */
export function createScene(world: World, phone: Phone, chance: Chance) {
  const details: string[] = [];

  function need<Value>(value: Value | undefined, reason: string): Value {
    if (!value) {
      throw new Interruption(reason);
    }
    return value;
  }

  const account = () => need(phone.account(), 'the app is not open');
  const list = (collection, where = '1', ...values): Promise<any[]> =>
    phone.waitFor(findRecords(account().database, collection, [where, values]));

  return {
    world,
    oracle: world.oracle,
    phone,
    chance,
    details,
    need,
    account,
    list,
    async pick(collection: string, where?: string, ...values) {
      const found = await list(collection, where, ...values);
      const record = need(chance.pickRecord(found), `no ${collection} fit`);
      details.push(
        `${collection}/${record.displayName ?? record.id.slice(0, 4)}`,
      );
      return record;
    },
    newId(collection: string) {
      const id = chance.uuid();
      details.push(`new ${collection}/${id.slice(0, 4)}`);
      return id;
    },
    commit: (name: string, payload: object) =>
      phone.waitFor(account().outbox.commit([intent(name, payload)])),
    date: () => `2027-03-${10 + chance.below(19)}`,
    instant: () => new Date(phone.now()).toISOString(),
  };
}

/** A step that picks a record and sends one operation about it. */
export function about(
  weight: number,
  name: string,
  [collection, where]: string[],
  fieldsOf: (scene: Scene, record) => object = () => ({}),
): StepKind {
  return {
    weight,
    async play(scene) {
      const record = await scene.pick(collection, where);
      await scene.commit(name, {
        id: record.id,
        ...(await fieldsOf(scene, record)),
      });
    },
  };
}

import { randomUUID } from 'node:crypto';
import { applyOperation } from '../../domain/operations';
import { PARENT_FIELD } from '../../domain/records';
import { newDoor } from './samples';

/** One organisation's records in memory, for trying the domain's rules by themselves. */
export function createOffice() {
  const tables = {};
  const table = name => (tables[name] ??= new Map());
  const all = name => [...table(name).values()];
  const records = {
    get: (name, id) => table(name).get(id),
    children: (name, parentId) =>
      all(name).filter(record => record[PARENT_FIELD[name]] === parentId),
  };

  function addUser(role, active = true) {
    const user = {
      id: randomUUID(),
      orgId: 'org',
      role,
      displayName: role,
      active,
    };
    table('users').set(user.id, user);
    return user;
  }

  /** Gives the code of the first refusal, or 'ok'. */
  function act(actor, ...intents) {
    const now = new Date().toISOString();
    const context = {
      actor,
      records,
      at: now,
      deviceAt: now,
      now,
      clockOffsetMs: 0,
    };
    try {
      for (const intent of intents) {
        for (const { collection, id, record } of applyOperation(
          intent,
          context,
        )) {
          if (record) {
            table(collection).set(id, JSON.parse(JSON.stringify(record)));
          } else {
            table(collection).delete(id);
          }
        }
      }
      return 'ok';
    } catch (error) {
      if (error.name !== 'Refusal') {
        throw error;
      }
      return error.code;
    }
  }

  const [planner, agent, colleague] = ['planner', 'agent', 'agent'].map(role =>
    addUser(role),
  );

  function addDoor(options?) {
    const door = newDoor(agent.id, options);
    expect(act(planner, ...door.intents)).toBe('ok');
    return { ...door, task: () => records.get('tasks', door.taskId) };
  }

  return {
    planner,
    agent,
    colleague,
    get: records.get,
    all,
    act,
    addUser,
    addDoor,
  };
}

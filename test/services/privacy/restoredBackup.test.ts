import { join } from 'node:path';
import { pino } from 'pino';
import { backUp, restore } from '../../../server/admin/backup';
import { filesWithTraces } from '../../support/household';
import { newAddress } from '../../support/samples';
import { startTestServer } from '../../support/server';
import { afterTest } from '../field';
import { startHousehold, syncAll } from './household';

async function restoreBackup({ server, office, agent }, backup, dataDir) {
  [office, agent].forEach(app => app.setOnline(false));
  await server.stop();
  await restore(backup, {
    dataDir,
    log: pino({ level: 'silent' }),
    now: Date.now,
  });
  expect(filesWithTraces(dataDir)).toEqual([]);
  const restored = await startTestServer({ dataDir, port: server.port });
  afterTest(restored.stop);
}

describe.each(['the customer', 'the visits', 'the erasure'])(
  'a backup from before %s',
  moment => {
    test.each(['have', 'have not'])(
      'brings back outcomes only, when devices %s heard of the erasure',
      async have => {
        const {
          field,
          home,
          dataDir,
          door,
          erase,
          assign,
          visitTwice,
          expectNoTrace,
        } = await startHousehold();
        const { office, agent } = field;
        const backup = join(home, 'backup');
        const backUpBefore = now => now === moment && backUp(dataDir, backup);
        await backUpBefore('the customer');
        await assign(...door.intents);
        await backUpBefore('the visits');
        const [first, second] = await visitTwice();
        await backUpBefore('the erasure');
        await assign(newAddress());
        [office, agent].forEach(app => app.setOnline(false));
        [office, agent].forEach(({ clock }) => clock.advance(60_000));
        erase();
        await syncAll(...(have === 'have' ? [office, agent] : []));

        await restoreBackup(field, backup, dataDir);
        await syncAll(agent, office);
        await syncAll(agent, office);

        expectNoTrace(office, agent);
        expect((await office.find('tasks', door.taskId)).status).toBe(
          'Submitted',
        );
        expect(await office.rows('visits ORDER BY review')).toMatchObject([
          { id: second.id, review: 'Pending', outcomeCode: 'yes', late: null },
          { id: first.id, review: 'Returned', outcomeCode: 'yes', late: null },
        ]);
        const { entries } = await office.account.api.get('/audit');
        expect(
          entries.filter(({ action }) => action === 'customer_erased'),
        ).toHaveLength(1);
      },
    );
  },
);

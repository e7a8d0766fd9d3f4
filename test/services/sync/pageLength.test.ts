import { MINUTE } from '../../../domain/time';
import { newAddress } from '../../support/samples';
import { startField } from '../field';

test('a quick link gets longer pages, and a slow one keeps short ones', async () => {
  const { office, planners, signIn } = await startField({ pageLength: 1000 });
  const colleague = await signIn(planners[1]);

  async function pagesFor60Addresses(delay: number) {
    const cursors = new Set();
    colleague.setOnline(false);
    await office.send(...Array.from({ length: 60 }, () => newAddress()));
    colleague.on('GET /sync/pull', async (_request, passOn) => {
      const response = await passOn();
      cursors.add(JSON.parse(response.text).cursor);
      colleague.clock.jump(delay);
      return response;
    });
    colleague.setOnline(true);
    await colleague.sync();
    return cursors.size;
  }

  expect(await pagesFor60Addresses(MINUTE)).toBeGreaterThan(9);
  // A step back, so that the link counts as quick on however slow a machine.
  expect(await pagesFor60Addresses(-MINUTE)).toBeLessThan(5);
  expect(await colleague.count('addresses')).toBe(121);
});

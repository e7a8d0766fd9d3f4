import { randomUUID } from 'node:crypto';
import { DAY, toInstant } from '../../../domain/time';
import { readPdf } from '../../support/readPdf';
import { intent, newDoor, newVisit } from '../../support/samples';
import { startTestServer } from '../../support/server';
import { signIn } from '../../support/wire';

let server, office, phone, door, visit;

beforeEach(async () => {
  server = await startTestServer();
  const { planners, agents } = await server.addOrganisation();
  office = await signIn(server.url, planners[0]);
  phone = await signIn(server.url, agents[0]);
  door = newDoor(phone.user.id);
  visit = newVisit(door).payload;
  await office.must(door.intents);
  await phone.must([intent('visit/submit', visit)]);
});
afterEach(() => server.stop());

const withdrawal = (consentTextId = 'data') =>
  intent('visit/withdrawConsent', { id: visit.id, consentTextId });
const trail = async () =>
  (await office.expectOk('GET', '/audit')).entries.filter(
    ({ actorId }) => actorId,
  );

async function pulled({ id }) {
  await phone.pull();
  return phone.view.visits.get(id);
}

async function resubmit(consents = visit.consents) {
  const second = newVisit(door, { afterReturnOf: visit.id, consents });
  await office.must([
    intent('visit/return', { id: visit.id, comment: 'Again' }),
  ]);
  await phone.must([second]);
  return second.payload;
}

test('a withdrawal stands once beside the visit, which stays as it was', async () => {
  const before = await pulled(visit);
  await office.must([withdrawal(), withdrawal()]);
  expect(await pulled(visit)).toEqual({
    ...before,
    withdrawals: [
      {
        consentTextId: 'data',
        at: expect.any(String),
        recordedBy: office.user.id,
      },
    ],
  });
});

test('a consent that was never given cannot be withdrawn, and the trail stays silent', async () => {
  expect(await office.push([withdrawal('marketing')])).toMatchObject([
    { status: 400 },
  ]);
  expect(await trail()).toEqual([]);
});

test('a withdrawal reaches the visit that has taken the consent over after a return', async () => {
  const second = await resubmit();
  await office.must([withdrawal()]);
  expect((await pulled(second)).withdrawals).toHaveLength(1);
});

test('resubmitting a visit does not revive a withdrawn consent', async () => {
  await office.must([withdrawal()]);
  expect((await pulled(await resubmit())).withdrawals).toHaveLength(1);
});

test('a consent that is given afresh counts again, on its receipt too', async () => {
  await office.must([withdrawal()]);
  const second = await resubmit([
    { ...visit.consents[0], at: toInstant(Date.now() + DAY) },
  ]);
  expect((await pulled(second)).withdrawals).toEqual([]);
  await phone.upload(second.id, second.media[0]);
  const receipt = await office.send(`/receipts/${second.id}`);
  const { text } = readPdf(Buffer.from(await receipt.arrayBuffer()));
  expect(text).toContain('Agreed by');
  expect(text).not.toMatch(/withdrawn/i);
});

test('what a planner did offline enters the trail once, with the time of the deed', async () => {
  const { customerId, campaignId } = door;
  const deeds = [
    withdrawal(),
    ...[{ customerId }, { campaignId }, {}].map(scope =>
      intent('export/record', { id: randomUUID(), ...scope }),
    ),
  ].map(deed => ({ ...deed, id: randomUUID() }));
  const updatedAt = toInstant(Date.now() - 2 * DAY);
  await office.must(deeds, { updatedAt });
  await office.must(deeds, { updatedAt });

  const entries = await trail();
  expect(entries).toMatchObject([
    { action: 'visits_exported', actorId: office.user.id },
    { action: 'campaign_exported', subjectId: campaignId },
    { action: 'customer_exported', subjectId: customerId },
    { action: 'consent_withdrawn', subjectId: visit.id },
  ]);
  expect(entries.filter(({ at }) => Date.parse(at) > Date.now() - DAY)).toEqual(
    [],
  );
});

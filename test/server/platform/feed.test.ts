import { randomUUID } from 'node:crypto';
import { declareMedia, intent, PNG, today } from '../../support/samples';
import { openOffice, refusalOf, setUpOffice } from '../sync/office';
import { connectPlatform } from './platform';

const office = setUpOffice();
let platform;
beforeEach(() => {
  platform = connectPlatform(office.server, office.petra.user.orgId);
});

const accept = ({ id }, planner = office.petra) =>
  planner.must([intent('visit/accept', { id })]);
const newlyVisited = async (fields?) =>
  office.visit(await office.assign(), fields);
const idsOf = visits => visits.map(({ id }) => id);

test('a reader misses and repeats no visit while two planners accept them', async () => {
  const visits = await Promise.all(
    Array.from({ length: 60 }, () => newlyVisited()),
  );
  const waiting = [...visits].reverse();
  let reviewers = 2;
  async function review(planner) {
    while (waiting.length > 0) {
      const visit = waiting.shift();
      await accept(visit, planner);
      // A file that arrives afterwards changes the visit, but is no news.
      await office.anna.upload(visit.id, visit.media[0]);
    }
  }
  async function follow() {
    const rounds = [];
    while (reviewers > 0) {
      rounds.push(await platform.news(2));
    }
    return [...rounds, await platform.news(2)];
  }

  const [rounds] = await Promise.all([
    follow(),
    ...[office.petra, office.paul].map(planner =>
      review(planner).finally(() => reviewers--),
    ),
  ]);

  const read = idsOf(rounds.flat());
  expect(rounds.filter(round => round.length > 0).length).toBeGreaterThan(1);
  expect([...read].sort()).toEqual(idsOf(visits).sort());
  platform.cursor = '';
  expect(idsOf(await platform.news(7))).toEqual(read);
});

test('visits come in the order of their acceptance, and no others come', async () => {
  const [first, second, returned] = await Promise.all(
    [1, 2, 3, 4].map(() => newlyVisited()),
  );
  await office.petra.must([
    intent('visit/return', { id: returned.id, comment: 'Again' }),
  ]);
  await accept(second);
  await accept(first);
  const elsewhere = await openOffice(office.server);
  await accept(
    await elsewhere.visit(await elsewhere.assign()),
    elsewhere.petra,
  );

  expect(idsOf(await platform.news())).toEqual([second.id, first.id]);
  await accept(second, office.paul);
  expect(await platform.news()).toEqual([]);
});

test('a visit comes with the household that the agent noted, its wording and its files', async () => {
  const door = await office.assign(office.anna, { task: { customerId: null } });
  const visit = await office.visit(door, {
    household: { name: 'Łucja Żak', phone: '+48 22 0000000' },
    followUp: { id: randomUUID(), type: 'Call', dueDate: today() },
    attachments: [declareMedia('photo')],
  });
  const [drawing, photo] = visit.media;
  await office.anna.upload(visit.id, drawing);
  await accept(visit);

  const [result] = await platform.news();
  expect(result).toMatchObject({
    campaign: { name: 'Spring fibre' },
    agent: { displayName: 'Anna Agent' },
    address: { id: door.addressId, street: 'Eschenstraße' },
    customer: { ...visit.household, connectionStatus: 'None' },
    outcomeKind: 'Interested',
    serviceTier: 'Fibre 300',
    answers: [
      { questionId: 'owner', value: true },
      { label: 'Metres to the street', value: 12.5 },
    ],
    consents: [{ text: 'My details may be stored.', inForce: true }],
    followUp: { type: 'Call' },
    signature: { sha256: expect.stringMatching(/^[0-9a-f]{64}$/) },
    media: [{ received: true }, { received: false }],
  });
  expect((await platform.send(result.media[1].url)).status).toBe(404);
  await office.anna.upload(visit.id, photo);
  const file = await platform.send(result.media[1].url);
  expect(file.headers.get('Content-Type')).toBe('image/png');
  expect(Buffer.from(await file.arrayBuffer())).toEqual(PNG);
  const receipt = await platform.send(result.signature.receiptUrl);
  expect(await receipt.text()).toMatch(/^%PDF-/);
});

test('a visit comes again when its consent is withdrawn, and again when it is erased', async () => {
  const visit = await newlyVisited({ notes: 'Has a dog' });
  await office.anna.upload(visit.id, visit.media[0]);
  await accept(visit);
  const [{ address, customer, customerId, media, signature }] =
    await platform.news();

  await office.petra.must([
    intent('visit/withdrawConsent', { id: visit.id, consentTextId: 'data' }),
  ]);
  expect(await platform.news()).toMatchObject([
    {
      consents: [
        { accepted: true, inForce: false, withdrawnAt: expect.any(String) },
      ],
    },
  ]);

  await office.server.eraseCustomer(office.petra.user.orgId, customerId);
  const erased = await platform.news();
  expect(erased).toMatchObject([
    {
      id: visit.id,
      customerId,
      erasedAt: expect.any(String),
      outcomeCode: 'yes',
    },
  ]);
  expect(JSON.stringify(erased)).not.toMatch(/Müller|23125000|a dog/);
  for (const url of [media[0].url, signature.receiptUrl]) {
    expect(refusalOf(await platform.request('GET', url))).toEqual([
      410,
      'erased',
    ]);
  }
  expect(
    await platform.save('customers', [{ ...customer, addressId: address.id }]),
  ).toMatchObject([{ status: 410 }]);
  expect(await platform.news()).toEqual([]);
});

test('an erased customer without a visit is listed, and the neighbour whom the agent noted keeps their consent', async () => {
  const door = await office.assign(office.anna, { task: { customerId: null } });
  const visit = await office.visit(door, { household: { name: 'Łucja Żak' } });
  await office.anna.upload(visit.id, visit.media[0]);
  await accept(visit);
  const [{ signature }] = await platform.news();

  const { at } = office.server.eraseCustomer(
    office.petra.user.orgId,
    door.customerId,
  );

  expect(await platform.news()).toEqual([]);
  expect((await platform.send(signature.receiptUrl)).status).toBe(200);
  expect(await platform.expectOk('GET', '/api/v1/erasures')).toEqual({
    erasures: [{ customerId: door.customerId, erasedAt: at }],
  });
  const { orgId } = await office.server.addOrganisation();
  const stranger = connectPlatform(office.server, orgId);
  expect(await stranger.expectOk('GET', '/api/v1/erasures')).toEqual({
    erasures: [],
  });
});

test("another organisation's key neither reads an accepted visit nor edits its household", async () => {
  const visit = await newlyVisited();
  await office.anna.upload(visit.id, visit.media[0]);
  await accept(visit);
  const [{ customer, media, signature }] = await platform.news();
  const { orgId } = await office.server.addOrganisation();
  const stranger = connectPlatform(office.server, orgId);

  for (const url of [media[0].url, signature.receiptUrl]) {
    expect((await stranger.send(url)).status).toBe(404);
  }
  expect(
    await stranger.save('customers', [
      { id: customer.id, name: customer.name },
    ]),
  ).toMatchObject([{ error: { code: 'record_incomplete' } }]);
});

test.each([
  ['since=yesterday', [400, 'invalid_cursor']],
  ['since=0123456789abcdef.1', [409, 'server_restored']],
  ['limit=0', [400, 'invalid_input']],
])('the feed refuses %s', async (query, refusal) => {
  expect(
    refusalOf(await platform.request('GET', `/api/v1/visits?${query}`)),
  ).toEqual(refusal);
});

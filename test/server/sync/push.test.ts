import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { LIMITS } from '../../../domain/limits';
import { OPERATIONS } from '../../../domain/operations';
import { DAY } from '../../../domain/time';
import {
  declareMedia,
  intent,
  newAddress,
  newVisit,
} from '../../support/samples';
import { codesOf, now, openOffice, setUpOffice, stamped } from './office';

const office = setUpOffice();

test('a task goes to its agent, and the visit comes back to be accepted', async () => {
  const { petra, anna, assign, visit } = office;
  const door = await assign();
  await anna.pull();
  expect(anna.view.tasks.get(door.taskId).status).toBe('Assigned');

  await anna.must([intent('task/start', { id: door.taskId })]);
  const { id } = await visit(door);
  await petra.pull();
  expect(petra.view.visits.get(id)).toMatchObject({
    answers: { owner: true, distance: 12.5 },
    consents: [{ accepted: true }],
    media: [{ kind: 'signature', uploadState: 'Pending' }],
  });

  await petra.must([intent('visit/accept', { id })]);
  await anna.pull();
  expect(anna.view.tasks.get(door.taskId).status).toBe('Accepted');
});

test("a visit's payload cannot set what the server decides", async () => {
  const { petra, anna, ben, assign } = office;
  const { payload } = newVisit(await assign());
  const forged = {
    agentId: ben.user.id,
    review: 'Accepted',
    outcomeKind: 'Forged',
  };
  const media = payload.media.map(file => ({
    ...file,
    uploadState: 'Done',
    remoteKey: 'forged',
  }));
  await anna.must([intent('visit/submit', { ...payload, ...forged, media })]);

  const [visit] = (await petra.pull()).changes.visits;
  expect(visit).toMatchObject({
    agentId: anna.user.id,
    review: 'Pending',
    media: [{ uploadState: 'Pending' }],
  });
  expect(JSON.stringify(visit)).not.toMatch(/forged/i);
});

test('a lost answer and a double tap on Submit make one visit', async () => {
  const { petra, anna, assign } = office;
  const submit = stamped(newVisit(await assign()));
  const answers = await Promise.all([
    anna.push([submit, submit]),
    anna.push([submit]),
  ]);
  const reordered = Object.fromEntries(
    Object.entries(submit.payload).reverse(),
  );
  answers.push(await anna.push([{ ...submit, payload: reordered }]));
  answers.push(await anna.push([{ ...submit, id: randomUUID() }]));

  expect(codesOf(answers.flat())).toEqual([200, 200, 200, 200, 'id_taken']);
  expect((await petra.pull()).changes.visits).toHaveLength(1);
});

test("a file's id is bound to its content from one operation of a push to the next", async () => {
  const { petra, anna, assign } = office;
  const file = declareMedia('photo');
  const visits = [];
  for (const sha256 of [file.sha256, 'f'.repeat(64), file.sha256]) {
    visits.push(
      newVisit(await assign(), { attachments: [{ ...file, sha256 }] }),
    );
  }
  expect(codesOf(await anna.push(visits))).toEqual([200, 'id_taken', 200]);

  await anna.upload(visits[0].payload.id, file);
  const states = (await petra.pull()).changes.visits.map(
    ({ media }) => media.find(({ id }) => id === file.id).uploadState,
  );
  expect(states).toEqual(['Done', 'Done']);
});

test('an id that was used is refused for anything else, but only in that organisation', async () => {
  const { petra, paul, server } = office;
  const save = stamped(newAddress());
  await petra.must([save]);
  const results = [
    ...(await petra.push([
      { ...save, payload: { ...save.payload, number: '5' } },
      {
        ...save,
        payload: Object.fromEntries([
          ...Object.entries(save.payload),
          ['__proto__', 1],
        ]),
      },
      { ...save, action: 'delete' },
      { ...save, entity: 'customer' },
    ])),
    ...(await paul.push([save])),
  ];
  expect(codesOf(results)).toEqual(Array(5).fill('operation_id_reused'));

  const other = await openOffice(server);
  await other.petra.must([
    { ...save, payload: { ...save.payload, number: '9' } },
  ]);
  expect((await petra.pull()).changes.addresses).toMatchObject([
    { number: '4' },
  ]);
});

test('only a push that asks for runs gets them', async () => {
  const { petra } = office;
  const refused = newAddress({ street: '' });
  const operations = [newAddress(), newAddress(), refused, newAddress()].map(
    stamped,
  );
  const [first, second, third, fourth] = operations.map(({ id }) => id);
  const body = { sentAt: now(), operations, wantsRuns: true };

  expect((await petra.expectOk('POST', '/sync/push', body)).results).toEqual([
    { id: first, through: second, status: 200 },
    { id: third, status: 400, error: expect.anything() },
    { id: fourth, status: 200 },
  ]);
  expect(codesOf(await petra.push(operations))).toEqual([
    200,
    200,
    'invalid_input',
    200,
  ]);
});

test('a refused operation holds up no other, and can be tried again', async () => {
  const { petra } = office;
  const address = newAddress();
  const early = stamped(
    intent('customer/save', {
      id: randomUUID(),
      addressId: address.payload.id,
      name: 'Household',
    }),
  );
  const results = await petra.push([
    early,
    { ...newAddress(), id: 'not-an-id' },
    { ...newAddress(), updatedAt: 'yesterday' },
    intent('constructor/name', {}),
    intent('address/save', null),
    newAddress({ padding: 'x'.repeat(LIMITS.operationBytes) }),
    address,
    early,
  ]);
  expect(results.map(({ status }) => status)).toEqual([
    404, 400, 400, 400, 400, 413, 200, 200,
  ]);
  const { changes } = await petra.pull();
  expect([changes.addresses.length, changes.customers.length]).toEqual([1, 1]);
});

test('a visit that breaks a submit condition is refused whole', async () => {
  const { petra, anna, assign } = office;
  const door = await assign();
  await petra.pull();
  const followUp = { id: randomUUID(), type: 'Call', dueDate: '2027-05-01' };
  const results = await anna.push([
    newVisit(door, { serviceTier: null, followUp }),
  ]);
  expect(codesOf(results)).toEqual(['visit_incomplete']);
  expect(await petra.pull()).toEqual({ changes: {}, removed: {} });
});

test('a draft is submitted on its own version of a form that has since changed', async () => {
  const { petra, assign, visit } = office;
  const door = await assign();
  const questions = [{ id: 'new', label: 'New', type: 'text', required: true }];
  await petra.must([
    intent('campaign/save', {
      id: door.campaignId,
      template: { id: randomUUID(), questions },
    }),
  ]);
  const { id } = await visit(door);
  await petra.pull();
  const { templateId, templateVersion } = petra.view.visits.get(id);
  expect(templateVersion).toBe(1);
  expect(petra.view.templates.get(templateId).questions[0].id).toBe('owner');
});

test('a due date set in Auckland is the same in Honolulu', async () => {
  const { petra, anna, assign } = office;
  const { taskId } = await assign();
  await petra.must(
    [intent('task/save', { id: taskId, dueDate: '2097-03-28' })],
    {
      sentAt: '2097-03-28T00:30:00+13:00',
    },
  );
  expect((await anna.pull()).changes.tasks[0].dueDate).toBe('2097-03-28');
});

test('work from a phone that is a day slow counts, and is marked', async () => {
  const { petra, anna, assign } = office;
  await anna.must([newVisit(await assign())], {
    sentAt: new Date(Date.now() - DAY).toISOString(),
  });
  const { tasks, visits } = (await petra.pull()).changes;
  expect(tasks[0].status).toBe('Submitted');
  expect(tasks[0].updatedAt >= tasks[0].createdAt).toBe(true);
  expect(visits[0].clockOffsetMs / DAY).toBeCloseTo(1);
});

test.each([
  ['0001-01-01T00:00:00Z', '9999-12-31T23:59:59Z'],
  ['9999-12-31T23:59:59-12:00', '0000-01-01T00:00:00+14:00'],
])('a visit sent in %s and made in %s is kept', async (sentAt, updatedAt) => {
  const { petra, anna, assign } = office;
  await anna.must([newVisit(await assign())], { sentAt, updatedAt });
  const [task] = (await petra.pull()).changes.tasks;
  expect(task.status).toBe('Submitted');
  expect(task.updatedAt >= '1970' && task.updatedAt <= now()).toBe(true);
});

test('any payload gets a result or a clear refusal', async () => {
  const { petra, anna, assign } = office;
  const door = await assign();
  const payloads = [...door.intents, newVisit(door)].map(
    ({ payload }) => payload,
  );
  const names = Object.entries(OPERATIONS).flatMap(([entity, actions]) =>
    Object.keys(actions).map(action => `${entity}/${action}`),
  );
  const junk = fc.jsonValue({ maxDepth: 3 });
  const damaged = fc
    .constantFrom(...payloads)
    .chain(payload =>
      fc
        .tuple(fc.constantFrom(...Object.keys(payload)), junk)
        .map(([field, value]) => ({ ...payload, [field]: value })),
    );
  const intents = fc
    .sample(
      fc.tuple(
        fc.constantFrom(...names),
        fc.oneof(junk, damaged),
        fc.oneof(junk, damaged),
      ),
      { seed: 1, numRuns: 1000 },
    )
    .map(([name, payload, replaces]) => ({
      ...intent(name, payload),
      replaces,
    }));

  for (const client of [anna, petra]) {
    const results = await client.push(intents);
    expect(results).toHaveLength(intents.length);
    expect(
      results.filter(
        ({ status, error }) => status !== 200 && !(status < 500 && error.code),
      ),
    ).toEqual([]);
  }
});

test('a colleague’s sync is answered in the middle of a bulk change', async () => {
  const { petra, paul } = office;
  const length = LIMITS.operationsPerPush;
  const bulk = petra.must(Array.from({ length }, () => newAddress()));
  while (paul.view.addresses.size === 0) {
    await paul.pull();
  }
  expect(paul.view.addresses.size).toBeLessThan(length);
  await bulk;
});

import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../../domain/limits';
import { intent, newAddress, newCustomer } from '../../support/samples';
import { codesOf, refusalOf, setUpOffice } from '../sync/office';
import { connectPlatform } from './platform';

const office = setUpOffice();
let platform;
beforeEach(() => {
  platform = connectPlatform(office.server, office.petra.user.orgId);
});

test('addresses and customers from the platform reach the planners, and a bad one holds up no other', async () => {
  const address = newAddress().payload;
  const customer = newCustomer(address.id).payload;
  const halfAddress = { id: randomUUID(), street: 'Ölweg' };

  const results = await platform.save('addresses', [halfAddress, 7, address]);
  expect(results.map(({ id }) => id)).toEqual([
    halfAddress.id,
    undefined,
    address.id,
  ]);
  expect(codesOf(results)).toEqual(['record_incomplete', 'invalid_input', 200]);
  expect(
    codesOf(
      await platform.save('customers', [
        newCustomer(randomUUID()).payload,
        customer,
        { id: customer.id, connectionStatus: 'Soon' },
        { id: customer.id, addressId: randomUUID() },
      ]),
    ),
  ).toEqual(['not_found', 200, 'invalid_input', 'customer_elsewhere']);

  expect((await office.petra.pull()).changes).toMatchObject({
    addresses: [address],
    customers: [{ ...customer, connectionStatus: 'None' }],
  });
});

test("a new connection status reaches the agent at once, and a planner's older edit does not undo it", async () => {
  const { anna, petra } = office;
  const { customerId: id } = await office.assign();
  const socket = await anna.listen();

  await platform.save('customers', [{ id, connectionStatus: 'Active' }]);
  expect(await socket.events()).toEqual([{ type: 'changed' }]);
  await petra.must(
    [intent('customer/save', { id, connectionStatus: 'Planned' })],
    {
      updatedAt: new Date(Date.now() - 3_600_000).toISOString(),
    },
  );

  expect((await anna.pull()).changes.customers).toMatchObject([
    { id, name: 'Household Müller', connectionStatus: 'Active' },
  ]);
});

test('sending the same list again gives the devices nothing to pull', async () => {
  const address = newAddress({ unit: '2a', accessNotes: null }).payload;
  const { id } = address;
  await platform.save('addresses', [address]);
  await office.petra.pull();

  expect(await platform.save('addresses', [address])).toEqual([
    { id, status: 200 },
  ]);
  expect((await office.petra.pull()).changes).toEqual({});

  await platform.save('addresses', [
    { id, unit: null, number: '5' },
    { id, number: '4' },
  ]);
  const [stored] = (await office.petra.pull()).changes.addresses;
  expect([stored.number, stored.unit]).toEqual(['4', undefined]);
});

test.each([
  ['no body', undefined],
  ['a bare list', [newAddress().payload]],
  [
    'too many records',
    { addresses: Array(LIMITS.operationsPerPush + 1).fill({}) },
  ],
])('a request with %s is refused whole', async (_name, body) => {
  expect(
    refusalOf(await platform.request('POST', '/api/v1/addresses', body)),
  ).toEqual([400, 'invalid_input']);
});

test('the OpenAPI document states the rules that the server applies', async () => {
  const { body } = await office.server.request('GET', '/api/v1/openapi.json');
  const { schema } =
    body.paths['/api/v1/customers'].post.requestBody.content[
      'application/json'
    ];
  expect(schema.properties.customers).toMatchObject({
    maxItems: LIMITS.operationsPerPush,
    items: {
      required: ['id'],
      properties: {
        name: { maxLength: LIMITS.nameLength },
        connectionStatus: { enum: ['None', 'Planned', 'Active'] },
      },
    },
  });
  expect(body.paths['/api/v1/visits/{visitId}/receipt'].get).toMatchObject({
    parameters: [
      { name: 'visitId' },
      { name: 'language' },
      { name: 'timeZone' },
    ],
    responses: {
      200: { content: { 'application/pdf': {} } },
      401: {},
      410: {},
    },
  });
});

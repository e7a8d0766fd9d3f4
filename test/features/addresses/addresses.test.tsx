import { screen } from '@testing-library/react-native';
import { intent, newAddress } from '../../support/samples';
import { choose, press, setUpScreens, type } from '../../support/screens';

const stage = setUpScreens();

async function openAddresses() {
  const app = await stage.open(stage.planners[0]);
  await press('Tasks', 'tab');
  await press('Addresses');
  async function onServer(collection) {
    await app.sync();
    await stage.office.pull();
    return [...stage.office.view[collection].values()];
  }
  return { ...app, onServer };
}

test('a new address is saved with its customer, and leaving first asks', async () => {
  const { onServer } = await openAddresses();
  await press('New address');
  await type('Street', 'Am See');
  await press('Back');
  await press('Keep editing');
  await press('Save address');
  expect(await screen.findAllByText('Fill this in.')).toHaveLength(3);

  await type('Number', '3-5');
  await type('Postcode', '01067');
  await type('City', 'Dresden');
  await type('Latitude', '51,05');
  await press('Add customer');
  await type('Customer name', 'Household Novák');
  await press('Connection planned', 'radio');
  await press('Save address');
  await screen.findByText('1 address');

  expect(await onServer('addresses')).toMatchObject([
    { street: 'Am See', postcode: '01067', lat: 51.05 },
  ]);
  expect(await onServer('customers')).toMatchObject([
    { name: 'Household Novák', connectionStatus: 'Planned' },
  ]);
});

test("an edit keeps a colleague's edit of another field, and an unused address can be deleted", async () => {
  const address = newAddress({ unit: 'Left' });
  await stage.office.must([address]);
  const { onServer } = await openAddresses();
  await press(/^Eschenstraße 4/);
  await type('Unit', '');
  await stage.office.must([
    intent('address/save', { id: address.payload.id, accessNotes: 'Dog' }),
  ]);
  await press('Save address');
  await screen.findByText('Address saved');
  const [saved] = await onServer('addresses');
  expect([saved.unit, saved.accessNotes]).toEqual([undefined, 'Dog']);

  await press(/^Eschenstraße 4/);
  await press('Delete address');
  await press('Delete');
  await screen.findByText('No addresses yet');
  expect(await onServer('addresses')).toEqual([]);
});

test('an import with unknown headings saves its good rows, and offers the rest to mend', async () => {
  const { device, onServer } = await openAddresses();
  device.controls.pickNext(
    'Straße;Nr;PLZ;Ort\nWeg;1;12621;Berlin\nPlatz;;12621;Berlin',
    'ost.csv',
  );
  await press('Import CSV');
  await press('Choose file');
  await choose('Street', 'Straße · Weg');
  await choose('Number', 'Nr · 1');
  await choose('Postcode', 'PLZ · 12621');
  await choose('City', 'Ort · Berlin');
  await screen.findByText('Line 3: Number is missing.');
  expect(await onServer('addresses')).toEqual([]);

  await press('Save as CSV');
  await press('Import good rows');
  await screen.findByText('The server has it all.');
  expect(await onServer('addresses')).toMatchObject([
    { street: 'Weg', number: '1' },
  ]);
  expect(String(device.controls.offered[0].content)).toContain(
    'Number is missing.;Platz;;12621;Berlin',
  );
});

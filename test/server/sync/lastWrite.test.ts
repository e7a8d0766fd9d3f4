import { randomUUID } from 'node:crypto';
import { MINUTE } from '../../../domain/time';
import { intent, newDoor } from '../../support/samples';
import { setUpOffice } from './office';

const office = setUpOffice();
const ago = minutes => new Date(Date.now() - minutes * MINUTE).toISOString();
let door;

beforeEach(async () => {
  door = newDoor(office.anna.user.id);
  await office.petra.must(door.intents, { updatedAt: ago(600) });
});

const edit = (planner, fields, { replaces, ...clock } = {}) =>
  planner.must(
    [
      {
        ...intent('address/save', { id: door.addressId, ...fields }),
        replaces,
      },
    ],
    clock,
  );

async function stored(collection = 'addresses', id = door.addressId) {
  await office.petra.pull();
  return office.petra.view[collection].get(id);
}

test('two planners keep their edits of different fields, and the later one wins the same field', async () => {
  await edit(
    office.petra,
    { number: '6', unit: 'Left' },
    { updatedAt: ago(1) },
  );
  await edit(
    office.paul,
    { number: '8', city: 'Potsdam' },
    { updatedAt: ago(5) },
  );
  expect(await stored()).toMatchObject({
    number: '6',
    unit: 'Left',
    city: 'Potsdam',
  });
});

test('clearing a field, or saving it unchanged, is a write like any other', async () => {
  await edit(office.petra, { unit: null, number: '4' }, { updatedAt: ago(1) });
  await edit(office.paul, { unit: 'Left', number: '8' }, { updatedAt: ago(5) });
  const { unit, number } = await stored();
  expect([unit, number]).toEqual([undefined, '4']);
});

test('a save that leaves a task as it is still beats an earlier edit, and is news to nobody', async () => {
  const { petra, paul, anna } = office;
  const reassign = (planner, { user }, minutes) =>
    planner.must(
      [intent('task/save', { id: door.taskId, assigneeId: user.id })],
      { updatedAt: ago(minutes) },
    );
  await petra.pull();
  await reassign(petra, anna, 1);
  expect((await petra.pull()).changes.tasks).toBeUndefined();

  await reassign(paul, office.ben, 5);
  expect((await stored('tasks', door.taskId)).assigneeId).toBe(anna.user.id);
});

test('a phone set years ahead wins nothing', async () => {
  const { petra, paul } = office;
  await edit(petra, { number: '6' }, { updatedAt: ago(1) });
  await edit(
    paul,
    { number: '8' },
    { updatedAt: '2095-01-01T10:00:00Z', sentAt: '2095-01-01T11:00:00Z' },
  );
  expect((await stored()).number).toBe('6');

  await edit(paul, { number: '10' }, { updatedAt: '2095-01-01T10:00:00Z' });
  await edit(petra, { number: '12' });
  expect((await stored()).number).toBe('12');
});

test('a phone whose clock is set right beats what it wrote while years ahead', async () => {
  await edit(office.paul, { number: '8' }, { sentAt: '2095-01-01T10:00:00Z' });
  await edit(office.paul, { number: '6' }, { sentAt: ago(30) });
  expect((await stored()).number).toBe('6');
});

test("network delay does not let a device's earlier edit beat its later one", async () => {
  await edit(office.paul, { number: '8' }, { updatedAt: ago(4) });
  await edit(office.paul, { number: '6' }, { sentAt: ago(5) });
  expect((await stored()).number).toBe('8');
});

test('of two edits made in the same instant, the later to arrive wins', async () => {
  const updatedAt = ago(1);
  await edit(office.paul, { number: '6' }, { updatedAt });
  await edit(office.paul, { number: '8' }, { updatedAt });
  expect((await stored()).number).toBe('8');
});

test('a value never beats the edit of someone who was looking at it', async () => {
  const { petra, paul } = office;
  await edit(petra, { number: '6', unit: null, city: 'Bonn' });
  await edit(
    paul,
    { number: '8', unit: 'Left', city: 'Kiel' },
    {
      updatedAt: ago(30),
      replaces: { number: '6', unit: null, city: 'Berlin' },
    },
  );
  await edit(petra, { number: '2' }, { updatedAt: ago(10) });
  expect(await stored()).toMatchObject({
    number: '8',
    unit: 'Left',
    city: 'Bonn',
  });
});

test('a save with outdated questions still makes its version, from the newer ones', async () => {
  const { petra, paul } = office;
  async function saveForm(planner, label, minutesAgo, replaces?) {
    const template = {
      id: randomUUID(),
      questions: [{ id: 'q', label, type: 'text' }],
    };
    await planner.must(
      [
        {
          ...intent('campaign/save', { id: door.campaignId, template }),
          replaces,
        },
      ],
      { updatedAt: ago(minutesAgo) },
    );
    return stored('templates', template.id);
  }
  const { questions } = await saveForm(petra, 'Newer', 1);
  expect(await saveForm(paul, 'Older', 5)).toMatchObject({
    version: 3,
    questions,
  });
  expect(await saveForm(paul, 'Informed', 4, { questions })).toMatchObject({
    version: 4,
    questions: [{ label: 'Informed' }],
  });
});

test("a save that leaves the questions alone does not beat a colleague's edit of them", async () => {
  const save = (template, fields?) =>
    intent('campaign/save', { id: door.campaignId, template, ...fields });
  const template = { id: randomUUID(), questions: [] };
  await office.petra.must([
    save({ id: randomUUID() }, { serviceTiers: ['Basic'] }),
  ]);
  await office.paul.must([save(template)], { updatedAt: ago(5) });
  expect(await stored('templates', template.id)).toMatchObject({
    questions: [],
    serviceTiers: ['Basic'],
  });
});

test('a phone number corrected at the door beats an older edit from the office', async () => {
  const { id } = await office.visit(door, {
    household: { name: 'Household Müller', phone: '030 1' },
  });
  await office.petra.must([intent('visit/accept', { id })]);
  await office.paul.must(
    [
      intent('customer/save', {
        id: door.customerId,
        name: 'Household Meier',
        phone: '030 2',
      }),
    ],
    { updatedAt: ago(5) },
  );
  expect(await stored('customers', door.customerId)).toMatchObject({
    name: 'Household Meier',
    phone: '030 1',
  });
});

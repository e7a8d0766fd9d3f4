import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';
import { intent, newCampaign, QUESTIONS } from '../../support/samples';
import { press, setUpScreens, type } from '../../support/screens';
import { submitVisit } from '../../support/submitted';
import { signIn } from '../../support/wire';

const stage = setUpScreens();
const CONSENT = 'Consent 1: My details may be stored.';
const A_MOMENT = expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d:\d\d$/);

async function exportRows(device, toast) {
  await press('Export');
  await press('Save CSV');
  await screen.findByText(toast);
  const text = String(device.controls.offered.at(-1).content);
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

test("a campaign's results export offline, across its forms, with withdrawals and erasures", async () => {
  const { server, agents, office } = stage;
  const agent = await signIn(server.url, agents[0]);
  const first = newCampaign();
  const second = newCampaign({
    id: first.payload.id,
    questions: [
      { ...QUESTIONS[0], label: 'Owner?' },
      { id: 'rooms', label: 'Rooms', type: 'multi', options: ['Hall', 'Loft'] },
    ],
  });
  await office.must([first, second]);
  const submit = (campaign, visit?) =>
    submitVisit(office, agent, { campaign, visit });
  const withdrawn = await submit(first);
  const erased = await submit(first, { notes: 'Has a dog' });
  const returned = await submit(first);
  await submit(second, {
    answers: { owner: false, rooms: ['Hall', 'Loft'] },
    household: { name: '=HYPERLINK("x")' },
    followUp: { id: randomUUID(), type: 'Call', dueDate: '2030-03-28' },
  });
  await office.must([
    intent('visit/withdrawConsent', {
      id: withdrawn.visitId,
      consentTextId: 'data',
    }),
    intent('visit/return', { id: returned.visitId, comment: 'Again' }),
  ]);
  server.eraseCustomer(office.user.orgId, erased.customerId);
  const { device, sync } = await stage.open(stage.planners[0]);
  device.controls.intercept(() => Promise.reject(new Error('No network')));

  await press(/^Spring fibre/);
  expect(await exportRows(device, '3 visits exported')).toMatchObject([
    {
      Street: 'Eschenstraße',
      Customer: 'Household Müller',
      'Service tier': 'Fibre 300',
      [CONSENT]: 'Withdrawn',
      'Consent 1 withdrawn': A_MOMENT,
      'Owner?': 'Yes',
      'Metres to the street': '12.5',
      Rooms: '',
    },
    {
      Outcome: 'Interested',
      Erased: A_MOMENT,
      [CONSENT]: 'Erased',
      ...{ Customer: '', Phone: '', Notes: '', 'Signed by': '' },
    },
    {
      Customer: `'=HYPERLINK("x")`,
      [CONSENT]: 'Given',
      'Follow-up due': '2030-03-28',
      'Follow-up status': 'Open',
      'Owner?': 'No',
      'Metres to the street': '',
      Rooms: 'Hall | Loft',
    },
  ]);

  device.controls.intercept((_request, passOn) => passOn());
  await sync();
  expect((await office.expectOk('GET', '/audit')).entries).toContainEqual(
    expect.objectContaining({
      action: 'campaign_exported',
      subjectId: first.payload.id,
    }),
  );
});

test("Review exports what its list shows, and keeps two campaigns' questions apart", async () => {
  const agent = await signIn(stage.server.url, stage.agents[0]);
  const autumn = newCampaign({ name: 'Autumn' });
  await stage.office.must([autumn]);
  await submitVisit(stage.office, agent);
  await submitVisit(stage.office, agent, {
    campaign: autumn,
    address: { street: 'Ölweg' },
  });
  const { device } = await stage.open(stage.planners[0]);
  await press('Review', 'tab');

  expect(await exportRows(device, '2 visits exported')).toMatchObject([
    {
      'Spring fibre: Do you own the home?': 'Yes',
      'Autumn: Do you own the home?': '',
    },
    {
      'Spring fibre: Do you own the home?': '',
      'Autumn: Do you own the home?': 'Yes',
    },
  ]);

  await type(/^Search/, 'ölweg');
  await screen.findByText('1 visit');
  expect(await exportRows(device, '1 visit exported')).toMatchObject([
    { Campaign: 'Autumn', 'Do you own the home?': 'Yes' },
  ]);
});

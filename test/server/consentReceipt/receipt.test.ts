import { hash, randomUUID } from 'node:crypto';
import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { readPdf } from '../../support/readPdf';
import { declareMedia, intent, newCampaign, PNG } from '../../support/samples';
import { refusalOf, setUpOffice } from '../sync/office';

const office = setUpOffice();

const NAME = 'Łucja Őrs-Șerban Ħaż Þór Γεώργιος Ґалина Ђорђевић';
const AT = '2027-01-05T13:05:00.000Z';

async function signedVisit({ image = PNG, campaign, isSent = true } = {}) {
  const door = await office.assign(office.anna, { campaign });
  const drawing = declareMedia('signature', image);
  const id = randomUUID();
  const visit = await office.visit(door, {
    consents: [
      {
        id,
        consentTextId: 'data',
        textVersion: 1,
        accepted: true,
        givenBy: NAME,
        at: AT,
      },
    ],
    signature: { id, signerName: NAME, mediaId: drawing.id, at: AT },
    media: [drawing],
  });
  const upload = isSent && (await office.anna.upload(visit.id, drawing, image));
  return { ...door, id: visit.id, remoteKey: upload.body?.remoteKey };
}

async function receiptOf({ id }, query = '', client = office.petra) {
  const response = await client.send(`/receipts/${id}${query}`);
  expect(response.headers.get('Content-Type')).toBe('application/pdf');
  return readPdf(Buffer.from(await response.arrayBuffer()));
}

test('a receipt shows what was signed, whatever the office edits later, and anyone can recompute its hash', async () => {
  const visit = await signedVisit();
  await office.petra.must([
    intent('address/save', { id: visit.addressId, street: 'Neue Straße' }),
    intent('campaign/save', {
      id: visit.campaignId,
      consentTexts: [{ id: 'data', text: 'Anything goes.', mandatory: true }],
      template: { id: randomUUID(), questions: [] },
    }),
  ]);

  const { text, hasImage, files } = await receiptOf(visit, '', office.anna);

  for (const shown of [
    'Eschenstraße 4, 12621 Berlin',
    'version 1 · required My details may be stored.',
    `Agreed by ${NAME} on January 5, 2027 at 13:05:00 UTC`,
    'Do you own the home? Yes Metres to the street 12.5',
    'Service tier Fibre 300',
    `Signed by ${NAME}`,
  ]) {
    expect(text).toContain(shown);
  }
  expect(text).not.toMatch(
    /Neue Straße|Anything goes|no longer matches|withdrawn/i,
  );
  expect(hasImage).toBe(true);

  const attached = Object.fromEntries(files);
  const sums = ['signed-content.json', 'signature.png']
    .map(name => `${hash('sha256', attached[name])}  ${name}\n`)
    .join('');
  expect(attached['signature.png']).toEqual(PNG);
  expect(text).toContain(hash('sha256', sums));
  // Stored hashes hold only for as long as the same visit gives these very bytes.
  expect(String(attached['signed-content.json'])).toBe(
    '{"address":"Eschenstraße 4, 12621 Berlin","answers":[' +
      '{"id":"owner","label":"Do you own the home?","answer":true},' +
      '{"id":"distance","label":"Metres to the street","answer":12.5}],' +
      `"consents":[{"id":"data","version":1,"text":"My details may be stored.","givenBy":"${NAME}"}],` +
      '"outcome":{"code":"yes","label":"Interested"},"serviceTier":"Fibre 300"}',
  );
});

test('a long wording prints whole, in German and local time, with its withdrawal', async () => {
  const clauses = Array.from({ length: 1500 }, (_, index) => `Absatz${index}.`);
  const campaign = newCampaign({
    consentTexts: [
      { id: 'data', text: clauses.join(' '), mandatory: true },
      { id: 'news', text: 'Werbung per Post', mandatory: false },
    ],
  });
  await office.petra.must([campaign]);
  const visit = await signedVisit({ campaign });
  await office.petra.must([
    intent('visit/withdrawConsent', { id: visit.id, consentTextId: 'data' }),
  ]);

  const { text, pages } = await receiptOf(
    visit,
    '?language=de&timeZone=Europe/Berlin',
  );

  expect(text.match(/Absatz\d+\./g)).toEqual(clauses);
  expect(text).toContain(`Seite ${pages} von ${pages}`);
  expect(text).toContain('5. Januar 2027 um 14:05:00 MEZ Widerrufen am');
  expect(text).toContain('Werbung per Post ☐ Nicht erteilt');
  expect(text).not.toContain('kein Verlass');
});

test('a receipt says so when the stored signature has been altered', async () => {
  const visit = await signedVisit();
  appendFileSync(join(office.server.dataDir, 'media', visit.remoteKey), '!');
  expect((await receiptOf(visit)).text).toContain('no longer matches');
});

test('a damaged image is attached and not printed', async () => {
  const image = Buffer.from(PNG).fill(0, 43, 50);
  const { text, hasImage, files } = await receiptOf(
    await signedVisit({ image }),
  );
  expect(text).toContain('The image cannot be printed');
  expect(hasImage).toBe(false);
  expect(files).toContainEqual(['signature.png', image]);
});

test('there is no receipt before the signature has arrived, or in an unknown time zone', async () => {
  const { id } = await signedVisit({ isSent: false });
  const ask = query => office.petra.request('GET', `/receipts/${id}${query}`);
  expect(refusalOf(await ask(''))).toEqual([404, 'not_found']);
  expect(refusalOf(await ask('?timeZone=Mars'))).toEqual([
    400,
    'invalid_input',
  ]);
});

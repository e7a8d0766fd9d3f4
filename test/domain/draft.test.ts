import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { draftFromVisit, draftLock, newDraft } from '../../domain/draft';
import {
  breaksSignature,
  draftProblems,
  furthestStep,
  toSubmission,
} from '../../domain/draftSubmission';
import { isSignature, signedContent } from '../../domain/signature';
import { createOffice } from '../support/office';
import {
  declareMedia,
  intent,
  newCampaign,
  QUESTIONS,
} from '../support/samples';

const AT = '2027-01-07T10:00:00.000Z';
const ifOwner = { questionId: 'owner', equals: true };

/** A draft that is signed and ready to submit. */
function setUp() {
  const office = createOffice();
  const campaign = newCampaign({
    questions: [
      ...QUESTIONS,
      { id: 'uses', label: 'Uses', type: 'multi', options: ['TV', 'Work'] },
      { id: 'year', label: 'Built in', type: 'number', showIf: ifOwner },
      { id: 'cellar', label: 'Cellar', type: 'photo', showIf: ifOwner },
    ],
  });
  office.act(office.planner, campaign);
  const { taskId, templateId } = office.addDoor({ campaign });
  const form = {
    template: office.get('templates', templateId),
    addressLine: 'Eschenstraße 4, 12621 Berlin',
    customer: { name: 'Müller', phone: '030 1' },
  };
  const origin = { taskId, startedAt: AT };
  const blank = newDraft(origin, form, randomUUID);
  const draft = {
    ...blank,
    answers: { owner: true, uses: ['TV', 'Work'], year: '1971' },
    attachments: [
      { ...declareMedia('photo'), questionId: 'cellar' },
      { ...declareMedia('photo'), caption: 'Gate' },
    ],
    consents: blank.consents.map(consent => ({ ...consent, accepted: true })),
    outcomeCode: 'yes',
    serviceTier: 'Fibre 300',
    signature: {
      id: randomUUID(),
      at: AT,
      address: form.addressLine,
      drawing: declareMedia('signature'),
    },
  };
  const sent = (edit = {}, formEdit = {}) =>
    toSubmission({ ...draft, ...edit }, { ...form, ...formEdit });
  const problems = (edit?, formEdit?) =>
    draftProblems(sent(edit, formEdit), form.template);
  const answering = answers => ({ answers: { ...draft.answers, ...answers } });
  return { office, form, origin, blank, draft, sent, problems, answering };
}

describe('a draft', () => {
  const { blank, draft, sent, problems, answering } = setUp();

  test.each([
    ['12,5', 12.5],
    ['12.5', 12.5],
    ['0', 0],
    ['  ', undefined],
  ])('sends a typed %j as %j', (distance, expected) => {
    expect(sent(answering({ distance })).answers.distance).toBe(expected);
  });

  test('reports a mistyped number, even an optional one', () => {
    expect(problems(answering({ distance: '1.200,5' }))).toEqual([
      { step: 'questions', field: 'distance', code: 'not_a_number' },
    ]);
  });

  test('sends neither the answer nor the photos of a hidden question', () => {
    const { answers, media } = sent(answering({ owner: false }));
    expect(answers).toEqual({ owner: false, uses: ['TV', 'Work'] });
    expect(media).toEqual([draft.attachments[1], draft.signature.drawing]);
  });

  test('sends no tier with an outcome that has none', () => {
    expect(sent({ outcomeCode: 'no' }).serviceTier).toBeUndefined();
  });

  test('carries the name from the customer to the consent and the signature', () => {
    const names = ({ consents, signature }) => [
      consents[0].givenBy,
      signature.signerName,
    ];
    expect(names(sent())).toEqual(['Müller', 'Müller']);
    expect(names(sent({ givenBy: 'Eva ' }))).toEqual(['Eva', 'Eva']);
    expect(names(sent({ signerName: 'Jo' }))).toEqual(['Müller', 'Jo']);
  });

  test.each([
    [{}, undefined],
    [{ householdName: 'Müller ', householdPhone: '030 1' }, undefined],
    [{ householdName: 'Möller' }, { name: 'Möller' }],
    [{ householdPhone: '030 2' }, { name: 'Müller', phone: '030 2' }],
  ])('with %j sends the household as %j', (edit, expected) => {
    expect(sent(edit).household).toEqual(expected);
  });

  test('needs a name with a phone number, and a real date with a follow-up', () => {
    const followUp = {
      ...draft.followUp,
      type: 'Call',
      dueDate: '20277-01-01',
    };
    const edit = { householdPhone: '030 2', followUp };
    expect(problems(edit, { customer: undefined })).toMatchObject([
      { field: 'householdName' },
      { field: 'dueDate' },
    ]);
  });

  test('goes no further than its missing answers or consent', () => {
    expect(furthestStep(problems({ answers: {} }))).toBe('questions');
    expect(furthestStep(problems({ consents: blank.consents }))).toBe(
      'consent',
    );
    expect(furthestStep(problems({ outcomeCode: undefined }))).toBe('review');
  });

  test.each([
    [{}, {}, undefined],
    [{ status: 'Cancelled', isRemoved: true }, {}, 'Cancelled'],
    [{ isRemoved: true }, {}, 'Reassigned'],
    [{ status: 'Submitted' }, {}, 'Superseded'],
    [{}, { doNotContact: true }, 'DoNotContact'],
  ])('on a task %j at an address %j is locked by %s', (task, address, lock) => {
    const held = { status: 'InProgress', assigneeId: 'me', ...task };
    expect(draftLock(held, address, 'me')).toBe(lock);
  });
});

describe('a signature', () => {
  const { form, blank, draft, problems, answering } = setUp();

  test.each([
    ['an answer', answering({ provider: 'Kabel' })],
    ['a consent', { consents: blank.consents }],
    ['who gave consent', { givenBy: 'Eva' }],
    ['the outcome', { outcomeCode: 'no' }],
    ['the tier', { serviceTier: 'Fibre 1000' }],
  ])('covers %s', (_what, edit) => {
    expect(breaksSignature(draft, edit, form)).toBe(true);
  });

  test.each([
    ['photos', { attachments: [] }],
    ['notes', { notes: 'Dog' }],
    ['the phone number', { householdPhone: '030 2' }],
    ['how a number is written', answering({ year: '1971,0 ' })],
    ['the order of ticks', answering({ uses: ['Work', 'TV'] })],
  ])('does not cover %s', (_what, edit) => {
    expect(breaksSignature(draft, edit, form)).toBe(false);
  });

  test('is needed again once the office has changed the address', () => {
    expect(problems({}, { addressLine: 'Eschenstraße 6' })).toEqual([
      { step: 'signature', field: 'signature', code: 'required' },
    ]);
  });

  test('takes a stroke, where dots will not do', () => {
    const stroke = (from, to) => [from, to].map(x => ({ x, y: x }));
    expect(isSignature([])).toBe(false);
    expect(isSignature([[], stroke(5, 7), stroke(90, 90)])).toBe(false);
    expect(isSignature([stroke(5, 5), stroke(5, 60)])).toBe(true);
  });
});

test('whatever is typed, what was signed is the same at the office and in the reopened form', () => {
  const typed = fc.record({
    owner: fc.boolean(),
    provider: fc.string({ unit: 'grapheme' }),
    distance: fc.stringMatching(/^ ?\d{1,2}([.,]\d{0,3})?$/),
    uses: fc.shuffledSubarray(['TV', 'Work']),
  });
  const property = fc.property(typed, answers => {
    const { office, form, origin, sent } = setUp();
    const visit = sent({ answers });
    expect(office.act(office.agent, intent('visit/submit', visit))).toBe('ok');
    const stored = office.get('visits', visit.id);
    const reopened = toSubmission(
      draftFromVisit(stored, origin, form, randomUUID),
      form,
    );

    const contents = [visit, stored, reopened].map(each =>
      signedContent(each, form.template, each.signature.address),
    );
    expect(new Set(contents).size).toBe(1);
    expect(reopened.id).not.toBe(visit.id);
    expect(reopened.answers).toEqual(visit.answers);
    expect(reopened.media).toEqual(visit.media);
  });
  fc.assert(property, { seed: 6, numRuns: 50 });
});

test('a reopened form does not tick a withdrawn consent, and asks for a new signature', () => {
  const { office, form, origin, sent } = setUp();
  const visit = sent({});
  office.act(office.agent, intent('visit/submit', visit));
  office.act(
    office.planner,
    intent('visit/withdrawConsent', { id: visit.id, consentTextId: 'data' }),
  );
  expect(
    draftFromVisit(office.get('visits', visit.id), origin, form, randomUUID),
  ).toMatchObject({
    consents: [{ accepted: false }],
    signature: undefined,
    outcomeCode: visit.outcomeCode,
  });
});

import { randomUUID } from 'node:crypto';
import { newVisit } from '../support/samples';

/** Six strangers try everything on the work and the account of one agent, the owner. */
export const STRANGERS = [
  'nobody',
  'a deactivated planner',
  "the organisation's API key",
  'an API key elsewhere',
  'another agent',
  'a planner elsewhere',
];

const expecting = (anotherAgent, plannerElsewhere) => [
  ...Array(4).fill('unauthenticated'),
  anotherAgent,
  plannerElsewhere,
];
const forKeys = (ownKey, keyElsewhere) =>
  openToAll('unauthenticated').toSpliced(2, 2, ownKey, keyElsewhere);
const FOR_ITS_PLANNERS = expecting('forbidden', 'not_found');
const FOR_ITS_AGENT = expecting('not_found', 'forbidden');
const FOR_BOTH = expecting('not_found', 'not_found');
/** Elsewhere the id is free, so an edit reads as a new record that lacks its other fields. */
const A_PLANNERS_EDIT = expecting('forbidden', 'record_incomplete');
const openToAll = outcome => STRANGERS.map(() => outcome);

/** The test fills these in before it calls anything in the tables. */
export const ids = {};
export const owner = {};
export const visit = {};

const call = (body?) => (client, method, path) =>
  client.request(
    method,
    path
      .replace(':id', owner.user.id)
      .replace(':visitId', visit.id)
      .replace(':fileId', visit.media[0].id),
    body?.(),
  );
const naming = fields => () => ({
  organisation: owner.organisation,
  login: owner.login,
  ...fields,
});
export const pushOf = intents => {
  const sentAt = new Date().toISOString();
  return {
    sentAt,
    operations: intents.map(each => ({
      id: randomUUID(),
      updatedAt: sentAt,
      ...each,
    })),
  };
};

export const ROUTES = {
  'GET /health': [openToAll(200), call()],
  'POST /auth/login': [
    openToAll('wrong_credentials'),
    call(naming({ password: 'a guess' })),
  ],
  'POST /auth/refresh': [
    expecting(200, 200),
    client =>
      client.request('POST', '/auth/refresh', {
        refreshToken: client.refreshToken ?? 'none',
      }),
  ],
  'POST /auth/logout': [expecting(204, 204), call()],
  'POST /auth/password': [
    expecting('wrong_password', 'wrong_password'),
    call(() =>
      naming({
        currentPassword: owner.password,
        newPassword: 'a new password',
      })(),
    ),
  ],
  'POST /auth/code/request': [
    openToAll(202),
    call(() => naming({ login: `${randomUUID()}@example.com` })()),
  ],
  'POST /auth/code/redeem': [
    openToAll('wrong_code'),
    // The guesses at the password have used up most of the owner's tries.
    call(
      naming({
        login: 'cem.agent@example.com',
        code: '12345678',
        password: 'a new password',
      }),
    ),
  ],
  'GET /team': [expecting('forbidden', 200), call()],
  'POST /team': [
    expecting('forbidden', 200),
    call(() => ({
      orgId: owner.user.orgId,
      displayName: 'Eve',
      login: 'eve@example.com',
      role: 'planner',
    })),
  ],
  'POST /team/:id/code': [FOR_ITS_PLANNERS, call()],
  'POST /team/:id/deactivate': [FOR_ITS_PLANNERS, call()],
  'POST /team/:id/reactivate': [FOR_ITS_PLANNERS, call()],
  'POST /team/:id/report-lost': [FOR_ITS_PLANNERS, call()],
  'GET /audit': [expecting('forbidden', 200), call()],
  'POST /sync/push': [expecting(200, 200), call(() => pushOf([]))],
  'GET /sync/pull': [expecting(200, 200), call()],
  'POST /media': [
    FOR_ITS_AGENT,
    client => client.upload(visit.id, visit.media[0]),
  ],
  'GET /media/:id': [
    FOR_BOTH,
    client => client.request('GET', `/media/${visit.media[0].id}`),
  ],
  'GET /receipts/:visitId': [FOR_BOTH, call()],
  'GET /api/v1/openapi.json': [openToAll(200), call()],
  // The visit awaits review, so it is closed even to the organisation's own key.
  'GET /api/v1/visits': [forKeys(200, 200), call()],
  'GET /api/v1/visits/:visitId/files/:fileId': [
    forKeys('not_found', 'not_found'),
    call(),
  ],
  'GET /api/v1/visits/:visitId/receipt': [
    forKeys('not_found', 'not_found'),
    call(),
  ],
  'GET /api/v1/erasures': [forKeys(200, 200), call()],
  'POST /api/v1/addresses': [
    forKeys(200, 200),
    call(() => ({ addresses: [] })),
  ],
  'POST /api/v1/customers': [
    forKeys(200, 200),
    call(() => ({ customers: [] })),
  ],
};

export const knock = () => ({
  id: randomUUID(),
  taskId: ids.openTask,
  result: 'NoAnswer',
  at: new Date().toISOString(),
});
const about = (record, fields?) => () => ({ id: ids[record], ...fields });

export const ACTIONS = {
  'campaign/save': [
    A_PLANNERS_EDIT,
    about('campaign', { name: 'Taken', template: { id: randomUUID() } }),
  ],
  'campaign/delete': [FOR_ITS_PLANNERS, about('campaign')],
  'address/save': [A_PLANNERS_EDIT, about('address', { street: 'Taken' })],
  'address/delete': [FOR_ITS_PLANNERS, about('address')],
  'address/allowContact': [
    FOR_ITS_PLANNERS,
    about('address', { reason: 'Asked' }),
  ],
  'customer/save': [A_PLANNERS_EDIT, about('customer', { name: 'Taken' })],
  'customer/delete': [FOR_ITS_PLANNERS, about('customer')],
  'task/save': [A_PLANNERS_EDIT, about('openTask', { priority: 'High' })],
  'task/cancel': [FOR_ITS_PLANNERS, about('openTask')],
  'task/sendAgain': [FOR_ITS_PLANNERS, about('openTask')],
  'task/start': [FOR_ITS_AGENT, about('openTask')],
  'visit/submit': [
    FOR_ITS_AGENT,
    () => newVisit({ taskId: ids.openTask, templateId: ids.template }).payload,
  ],
  'visit/accept': [FOR_ITS_PLANNERS, about('visit')],
  'visit/return': [FOR_ITS_PLANNERS, about('visit', { comment: 'Again' })],
  'visit/dismiss': [FOR_ITS_PLANNERS, about('visit')],
  'visit/withdrawConsent': [
    FOR_ITS_PLANNERS,
    about('visit', { consentTextId: 'data' }),
  ],
  'export/record': [
    expecting('forbidden', 200),
    () => ({ id: randomUUID(), customerId: ids.customer }),
  ],
  'followUp/done': [FOR_BOTH, about('followUp')],
  'followUp/convert': [FOR_BOTH, about('followUp')],
  'attempt/record': [FOR_ITS_AGENT, knock],
  'attempt/undo': [FOR_ITS_AGENT, about('attempt')],
};

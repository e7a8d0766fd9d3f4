import type { Mirror, Revision } from './mirror';
import { demand } from './verdict';

interface State {
  status: string;
  assigneeId: string;
  visitId?: string;
}

export interface Push {
  userId?: string;
  /** The operations that the server had not taken before. */
  accepted: any[];
  proven: any[];
}

export const isFinal = task => ['Accepted', 'Cancelled'].includes(task?.status);

const isAgentsTurn = (state: State, { afterReturnOf }, userId: string) =>
  state.assigneeId === userId &&
  (['Assigned', 'InProgress'].includes(state.status) ||
    (state.status === 'Returned' && afterReturnOf === state.visitId));

const verdict =
  (status: string) =>
  (state: State, { id }) =>
    state.status === 'Submitted' && state.visitId === id && [{ status }];

/** The changes, one of which an accepted operation makes to its task. `false`: none. */
const MOVES = {
  'task/save': (state: State, { assigneeId = state.assigneeId }) =>
    assigneeId !== state.assigneeId &&
    state.status !== 'Submitted' && [{}, { status: 'Assigned', assigneeId }],
  'task/cancel': () => [{ status: 'Cancelled' }],
  'task/start': (state: State, payload, userId: string) =>
    isAgentsTurn(state, payload, userId) && [{}, { status: 'InProgress' }],
  'visit/submit': (state: State, payload, userId: string) =>
    isAgentsTurn(state, payload, userId) && [
      { status: 'Submitted', visitId: payload.id },
    ],
  'visit/accept': verdict('Accepted'),
  'visit/return': verdict('Returned'),
};

/** A converted follow-up's task is born cancelled at a door that must not be contacted. */
function birthsOf(mirror: Mirror, task, [first]): State[] {
  const followUp = mirror.get('followUps', task.convertedFrom);
  const { assigneeId } = followUp ?? first.payload;
  return ['Assigned', ...(followUp ? ['Cancelled'] : [])].map(status => ({
    status,
    assigneeId,
  }));
}

/** Checks that the newly accepted operations of one push explain what became of each task. */
export function checkStatuses(
  mirror: Mirror,
  revisions: Revision[],
  { userId, accepted, proven }: Push = { accepted: [], proven: [] },
) {
  const taskIdOf = ({ entity, payload }) =>
    entity === 'visit' ? mirror.get('visits', payload.id)?.taskId : payload.id;
  const moves = accepted.filter(({ name }) => MOVES[name]);
  const changed = new Map(
    revisions
      .filter(({ collection }) => collection === 'tasks')
      .map(({ id, before }) => [id, before]),
  );

  for (const id of new Set<string>([
    ...changed.keys(),
    ...moves.map(taskIdOf),
  ])) {
    const after = mirror.get('tasks', id);
    const before = changed.has(id) ? changed.get(id) : after;
    const own = moves.filter(move => taskIdOf(move) === id);
    const evidence = { before, after, operations: own };
    demand(after, 'An accepted operation has no task.', evidence);
    demand(
      !isFinal(before) || before.status === after.status,
      'An accepted or cancelled task changed its status.',
      evidence,
    );
    // Resent work puts a task back as it once was, by a shorter way. The end of the story checks that.
    if (proven.some(operation => taskIdOf(operation) === id)) {
      continue;
    }
    // An erasure cancels a task whenever it would send an agent to the door.
    const orErased = (state: State) =>
      after.erasedAt && !['Submitted', 'Accepted'].includes(state.status)
        ? [state, { ...state, status: 'Cancelled' }]
        : [state];
    let states = (before ? [before] : birthsOf(mirror, after, own)).flatMap(
      orErased,
    );
    for (const { name, payload } of own) {
      states = states.flatMap(state =>
        (
          (!isFinal(state) && MOVES[name](state, payload, userId)) || [{}]
        ).flatMap(change => orErased({ ...state, ...change })),
      );
    }
    demand(
      states.some(state =>
        ['status', 'assigneeId', 'visitId'].every(
          field => state[field] === after[field],
        ),
      ),
      'A task’s status does not follow from what people did.',
      evidence,
    );
  }
}

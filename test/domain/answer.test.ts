import fc from 'fast-check';
import {
  answerProblem,
  answerTo,
  parseDecimal,
  shownQuestions,
} from '../../domain/answer';
import { questionsSchema } from '../../domain/question';
import { foldForSearch } from '../../domain/search';

const ask = (type, fields = {}) => ({
  id: type,
  label: type,
  type,
  options: ['a', 'b'],
  required: true,
  ...fields,
});

test.each([
  ['number', 0, undefined],
  ['bool', false, undefined],
  ['text', '   ', 'required'],
  ['multi', [], 'required'],
  ['number', '12 m', 'not_a_number'],
  ['single', 'c', 'invalid'],
  ['multi', ['a', 'a'], 'invalid'],
  ['photo', ['taken'], undefined],
  ['photo', ['elsewhere'], 'invalid'],
])(
  'a required %s question answered with %j has the problem %s',
  (type, answer, problem) => {
    expect(answerProblem(ask(type), answer, ['taken'])).toBe(problem);
  },
);

test('a number is taken exactly when it lies between min and max', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: -9, max: 9 }),
      fc.integer({ min: -9, max: 9 }),
      fc.nat(9),
      (answer, min, span) => {
        const isInside = answer >= min && answer <= min + span;
        expect(
          answerProblem(ask('number', { min, max: min + span }), answer, []),
        ).toBe(isInside ? undefined : 'out_of_range');
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['12,5', 12.5],
  [' 12.5 ', 12.5],
  ['-,5', -0.5],
  ['1.234,5', undefined],
  ['1e3', undefined],
  ['', undefined],
])('%j typed as a number is %s', (text, value) => {
  expect(parseDecimal(text)).toBe(value);
});

test('a comma and a point give the same number', () => {
  fc.assert(
    fc.property(fc.integer(), fc.nat(), (whole, part) => {
      expect(parseDecimal(`${whole},${part}`)).toBe(Number(`${whole}.${part}`));
    }),
    { seed: 2 },
  );
});

test('a question named like a built-in is not answered by it', () => {
  expect(answerTo({}, 'constructor')).toBeUndefined();
});

describe('conditional questions', () => {
  const chain = [
    ask('bool'),
    ask('multi', { showIf: { questionId: 'bool', equals: true } }),
    ask('text', { showIf: { questionId: 'multi', equals: 'b' } }),
  ];
  const shown = answers => shownQuestions(chain, answers).map(({ id }) => id);

  test('a question shows once its condition is met', () => {
    expect(shown({ bool: true })).toEqual(['bool', 'multi']);
    expect(shown({ bool: true, multi: ['a', 'b'] })).toEqual([
      'bool',
      'multi',
      'text',
    ]);
  });

  test('the old answer to a hidden question shows no other', () => {
    expect(shown({ bool: false, multi: ['b'] })).toEqual(['bool']);
  });

  test('a form cannot put a question before the one that it depends on', () => {
    expect(questionsSchema.safeParse(chain).success).toBe(true);
    expect(
      questionsSchema.safeParse([chain[1], chain[0]]).error.issues,
    ).toMatchObject([{ path: [0, 'showIf'] }]);
  });
});

test.each([
  ['Straße', 'strasse'],
  ['MÜLLER', 'muller'],
  ['Łódź', 'lodz'],
])('%s is found as %s', (text, folded) => {
  expect(foldForSearch(text)).toBe(folded);
});

import fc from 'fast-check';
import { canonicalJson } from '../../domain/canonicalJson';

const backwards = (_key, value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).reverse())
    : value;

test('a value has one text, whether its keys come sorted or in any other order', () => {
  const key = fc.constantFrom('9', '10', '!', 'a', 'b', 'B', '', '__proto__');
  fc.assert(
    fc.property(fc.array(fc.dictionary(key, fc.jsonValue())), value => {
      const text = canonicalJson(value);
      expect(JSON.parse(text)).toEqual(JSON.parse(JSON.stringify(value)));
      expect(canonicalJson(JSON.parse(text))).toBe(text);
      expect(canonicalJson(JSON.parse(text, backwards))).toBe(text);
    }),
    { seed: 1 },
  );
});

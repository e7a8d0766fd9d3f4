import fc from 'fast-check';
import Papa from 'papaparse';
import { toCsv, toCsvLines } from '../../../src/shared/utils/csv.utils';

const cellsOf = (text, delimiter) =>
  Papa.parse(text, { delimiter }).data.flat();
const written = cell => cellsOf(toCsvLines([[cell]], ';'), ';')[0];

test.each([
  ...['01067', '3-5', '1/2', '4 a', '1E5', '2.', '030 23125000', '(5)'],
  ...['4915123125000123456', '50 %', 'Mai 5', 'wahr'],
])('Excel is kept from converting %s', text => {
  expect(written(text)).toBe(`${text}\t`);
});

test.each([
  ...['12621', 'Fibre 300', 'Maier', 'Müller; "Oma"', 'Ask:\n- dog\n- gate'],
  '12345678-1234-4123-8123-123456789012',
])('%j stays as it is', text => {
  expect(written(text)).toBe(text);
});

test('numbers and dates stay numbers and dates, in English and German settings', () => {
  const row = [-12.5, 0, { date: '2027-03-28' }, undefined, '+49 30'];
  expect(toCsv([row], ',')).toBe(`\ufeff-12.5,0,2027-03-28,,"'+49 30"\r\n`);
  expect(toCsv([row], ';')).toBe(`\ufeff-12,5;0;2027-03-28;;"'+49 30"\r\n`);
});

test('no text becomes a formula, even in a spreadsheet that expects the other delimiter', () => {
  const unit = fc.constantFrom(...'=+-@,;" \t\r\n1', 'SUM(1)');
  const delimiters = fc.constantFrom([',', ';'], [';', ',']);
  fc.assert(
    fc.property(fc.string({ unit }), delimiters, (text, [own, other]) => {
      const line = toCsvLines([['a', text, 'z']], own);
      expect(cellsOf(line, own)).not.toContainEqual(
        expect.stringMatching(/^\s*[=+\-@]/),
      );
      expect(line.split(new RegExp(`[${other}\r\n]`))).not.toContainEqual(
        expect.stringMatching(/^"*[=+\-@].*\(/),
      );
    }),
    { seed: 9, numRuns: 1000 },
  );
});

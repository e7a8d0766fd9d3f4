import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import {
  columnFault,
  recogniseColumns,
} from '../../../src/services/import/columns';
import { IMPORT_LIMITS } from '../../../src/services/import/import.types';
import { planImport } from '../../../src/services/import/planImport';
import { readRows } from '../../../src/services/import/readRows';
import { readTable } from '../../../src/services/import/readTable';
import { toCsv } from '../../../src/shared/utils/csv.utils';

const HEADER = 'street,number,unit,postcode,city,customerName,phone';
const FIRST = 'Große Straße,12a,,01067,Dresden,"Müller, Familie",+49 30 123';
const SECOND = 'Am See,3-5,2. OG,12621,Berlin,,';
const CLEAN = [HEADER, FIRST, SECOND].join('\n');
const withSeparator = separator => CLEAN.replace(/,(?! )/g, separator);

function read(content) {
  const table = readTable(new Uint8Array(Buffer.from(content)));
  if (table.cause) {
    return table;
  }
  const places = recogniseColumns(table.header);
  return columnFault(table.header, places) ?? readRows(table, places);
}

test('values arrive as they were typed', () => {
  expect(read(CLEAN)).toMatchObject({
    rows: [
      {
        street: 'Große Straße',
        number: '12a',
        unit: '',
        postcode: '01067',
        customerName: 'Müller, Familie',
        phone: '+49 30 123',
      },
      { number: '3-5', unit: '2. OG', customerName: '' },
    ],
    problems: [],
  });
});

test.each([
  ['semicolons', withSeparator(';')],
  ['tabs', withSeparator('\t')],
  ['stray spaces', withSeparator(' , ')],
  ['a byte-order mark and a sep line', `\ufeffsep=;\r\n${withSeparator(';')}`],
  ['mixed line ends', `${HEADER}\r\n${FIRST}\r${SECOND}\n`],
  ['empty rows', CLEAN.replaceAll('\n', '\n\n,,,,,,\n  \n')],
  [
    'title rows',
    `City\nSpring, summer, autumn, winter\n\n${withSeparator(';')}`,
  ],
  [
    'a repeated header',
    [HEADER, FIRST, HEADER.toUpperCase(), SECOND].join('\n'),
  ],
  [
    'other spellings of the headings',
    CLEAN.replace('customerName', 'Customer_ Name').replace('street', 'STREET'),
  ],
  [
    'a second file joined on, with its byte-order mark',
    [HEADER, FIRST, `\ufeff${HEADER.replace(/\w+/g, '"$&"')}`, SECOND].join(
      '\n',
    ),
  ],
  ['an extra column first', CLEAN.replace(/^/gm, 'x,')],
  [
    'a separator after every row',
    [HEADER, `${FIRST},`, `${SECOND},`].join('\n'),
  ],
  ['a line break in a cell', CLEAN.replace('Müller, ', 'Müller,\n')],
  ['decomposed accents', CLEAN.normalize('NFD')],
  [
    "a spreadsheet's text guards",
    CLEAN.replace('01067', '="01067"').replace('+49', "'+49"),
  ],
])('a file with %s reads like a clean one', (_variant, content) => {
  expect(read(content)).toEqual(read(CLEAN));
});

test('columns may stand in any order, and optional ones may be left out or added', () => {
  expect(
    read(
      'LON;LAT;NUMBER;STREET;CITY;POSTCODE;Access notes\n13,37;52.5;8;Weg;Berlin;10117;Dog',
    ).rows,
  ).toEqual([
    {
      street: 'Weg',
      number: '8',
      unit: '',
      postcode: '10117',
      city: 'Berlin',
      customerName: '',
      phone: '',
      lat: 52.5,
      lng: 13.37,
      accessNotes: 'Dog',
    },
  ]);
});

test('unknown headings can be picked by hand', () => {
  const table = readTable(
    Buffer.from('Adressen Ost\nStraße;Nr;PLZ;Ort\nWeg;1;12621;Berlin'),
  );
  expect(columnFault(table.header, recogniseColumns(table.header)).cause).toBe(
    'missingColumns',
  );
  expect(
    readRows(table, { street: 0, number: 1, postcode: 2, city: 3 }).rows,
  ).toMatchObject([{ street: 'Weg', city: 'Berlin' }]);
});

test('a file without a header keeps its first address', () => {
  const table = readTable(Buffer.from(`${FIRST}\n${SECOND}`));
  expect(readRows(table, recogniseColumns(HEADER.split(',')))).toEqual(
    read(CLEAN),
  );
});

test.each([
  ['Weg,1,12621,Berlin,Müller,030 1', { cause: 'noDigit', column: 'postcode' }],
  ['Weg,1,,12621,Berlin,Müller,4.93E11', { cause: 'exponent' }],
  ['Platz,,,12621,Berlin,,', { cause: 'missing', column: 'number' }],
  ['Weg,1,,12621,Berlin,Müller, Familie,', { cause: 'extraCells' }],
  [
    'Weg,1,,12621,Berlin,Müller,4.93E+11',
    { cause: 'exponent', column: 'phone' },
  ],
  ['Weg,1,,"1,26E+04",Berlin,,', { cause: 'exponent', column: 'postcode' }],
  ['Weg,03. Mai,,12621,Berlin,,', { cause: 'date' }],
  ['Weg,1,,12621,Berlin,"A,\nWeg,2,,12621,Berlin,B",', { cause: 'strayQuote' }],
])(
  'the row %j is a problem, on the line that an editor shows',
  (row, problem) => {
    const { rows, problems } = read(
      ['"Two-line\ntitle"', HEADER, '', FIRST, row, SECOND].join('\r\n'),
    );
    expect(problems).toMatchObject([{ line: 6, ...problem }]);
    expect(rows).toEqual(read(CLEAN).rows);
  },
);

test.each([
  [
    'an unclosed quote',
    `${HEADER}\n${SECOND}\n"${SECOND}\n${SECOND}`,
    { cause: 'quote', line: 3 },
  ],
  [
    'a quote closed by the next row',
    `${HEADER}\n"${SECOND}\n${FIRST}`,
    { cause: 'quote', line: 2 },
  ],
  [
    'no postcode column',
    CLEAN.replace('postcode', 'zip'),
    { cause: 'missingColumns', columns: ['postcode'] },
  ],
  [
    'two phone columns',
    CLEAN.replace('unit', 'Phone'),
    { cause: 'doubledColumns', columns: ['phone'] },
  ],
  ['Windows-1252 text', Buffer.from(CLEAN, 'latin1'), { cause: 'encoding' }],
  ['UTF-16 text', Buffer.from(HEADER, 'utf16le'), { cause: 'encoding' }],
  ['a workbook inside', 'PK\x03\x04\x14\x00\x06\x00', { cause: 'workbook' }],
  [
    'an old workbook inside',
    Buffer.from('d0cf11e0a1b11ae10000', 'hex'),
    { cause: 'workbook' },
  ],
  [
    'a second header in another order',
    `${CLEAN}\nnumber,street,postcode,city\n1,Weg,12621,Berlin`,
    { cause: 'otherHeader', line: 4 },
  ],
  [
    'a second header with more columns',
    `street,number,postcode,city\nWeg,1,12621,Berlin\n${CLEAN}`,
    { cause: 'otherHeader', line: 3 },
  ],
  ['only a header', HEADER, { cause: 'empty' }],
  [
    'too many rows',
    HEADER + '\nx'.repeat(IMPORT_LIMITS.rows + 1),
    { cause: 'tooManyRows' },
  ],
])('a file with %s is refused, with the cause', (_variant, content, fault) => {
  expect(read(content)).toEqual(fault);
});

test('any input gives complete rows or a refusal', () => {
  const scrap = fc.constantFrom(
    HEADER,
    FIRST,
    SECOND,
    ',',
    ';',
    '\t',
    '"',
    '\n',
    '\r',
    ' ',
    'sep=',
    'é',
  );
  const content = fc.oneof(
    fc.uint8Array(),
    fc
      .array(scrap, { maxLength: 30, size: 'max' })
      .map(scraps => `${HEADER}\n${scraps.join('')}`),
  );
  fc.assert(
    fc.property(content, input => {
      const { cause, rows } = read(input);
      expect(
        Boolean(cause) ||
          rows.every(
            row => row.street && row.number && row.postcode && row.city,
          ),
      ).toBe(true);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('saved rows hold no formula, and read back as they were', () => {
  const saved = toCsv(
    [HEADER.split(','), ['Weg', '1', '', '12621', 'Berlin', '=1+1', '+49 30']],
    ';',
  );
  expect(saved).toContain(`"'=1+1";"'+49 30"`);
  expect(read(saved).rows).toMatchObject([
    { customerName: '=1+1', phone: '+49 30' },
  ]);
});

test('an address takes its notes and position from whichever of its rows has them', () => {
  const { rows } = read(
    'street,number,postcode,city,lat,lng,accessNotes\nWeg,1,1,C,,,\nWeg,1,1,C,52,13,Dog\nWeg,1,1,C,,,',
  );
  expect(
    planImport(rows, { addresses: [], customers: [] }, randomUUID).intents,
  ).toMatchObject([{ payload: { lat: 52, lng: 13, accessNotes: 'Dog' } }]);
});

test('rows for one address make one address with its customers, and a second import adds nothing', () => {
  const { rows } = read(
    [
      HEADER,
      FIRST,
      FIRST,
      'GROSSE STRASSE,12 A,,01067,dresden,Novák,',
      SECOND + '030 1',
    ].join('\n'),
  );
  const first = planImport(rows, { addresses: [], customers: [] }, randomUUID);
  expect(first.counts).toEqual({
    newAddresses: 2,
    newCustomers: 3,
    knownAddresses: 0,
    knownCustomers: 0,
  });

  const saved = name =>
    first.intents
      .filter(({ entity }) => entity === name)
      .map(({ payload }) => payload);
  const again = planImport(
    rows,
    { addresses: saved('address'), customers: saved('customer') },
    randomUUID,
  );
  expect(again).toMatchObject({
    intents: [],
    addressIds: first.addressIds,
    counts: { knownAddresses: 2, knownCustomers: 3 },
  });
});

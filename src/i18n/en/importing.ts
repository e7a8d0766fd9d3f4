export const importing = {
  intro: {
    title: 'Bring in a whole district',
    hint: 'Choose a CSV file with the columns street, number, postcode and city. It may also have unit, customerName, phone, lat, lng and accessNotes. Nothing is saved until you have seen the preview.',
  },
  choose: 'Choose file',
  chooseAnother: 'Other file',
  columns: 'Columns',
  pickColumns: 'Pick columns',
  notInFile: 'Not in the file',
  allColumnsKnown: 'Every column was recognised.',
  unusedColumns: 'These columns are left out: {{names}}.',
  preview: 'Preview',
  result: 'Result',
  counts: {
    newAddresses: 'New addresses',
    newCustomers: 'New customers',
    knownAddresses: 'Addresses already there',
    knownCustomers: 'Customers already there',
  },
  save: 'Import',
  saveGood: 'Import good rows',
  saving: 'Importing',
  saved: 'Imported',
  handOut: 'Hand out these',
  problem: 'problem',
  problems_one: '{{count}} row has a problem',
  problems_other: '{{count, number}} rows have problems',
  problemsHint_one:
    'It is not imported. Save it, mend it and import that file.',
  problemsHint_other:
    'They are not imported. Save them, mend them and import that file.',
  saveProblems: 'Save as CSV',
  problemFile: 'rows-to-mend.csv',
  line: 'Line {{line}}:',
  file: {
    workbook:
      'This is a workbook, not a CSV file. In your spreadsheet, use Save As and choose “CSV UTF-8”.',
    encoding:
      'This file is not in UTF-8, so its names would be garbled. In your spreadsheet, use Save As and choose “CSV UTF-8”.',
    tooLarge:
      'This file is larger than the limit of {{megabytes}} MB. Split it and import each part.',
    tooManyRows:
      'This file has more than the limit of {{rows, number}} rows. Split it and import each part.',
    empty: 'This file is empty: it needs a header and at least one row.',
    quote:
      'A quote (") on line {{line}} is not closed, so the rows after it cannot be told apart. Close or remove it.',
    otherHeader:
      'Line {{line}} starts a second table with other columns. Give each table a file of its own.',
    missingColumns:
      'The header is missing these required columns: {{columns}}. Name them so in the file, or pick them in the preview.',
    doubledColumns:
      'The header names a column twice: {{columns}}. Rename one, or pick it in the preview.',
  },
  row: {
    missing: '{{column}} is missing.',
    extraCells:
      'The row has too many cells. A value that holds the separator needs quotes around it.',
    strayQuote: 'A stray quote has joined this row with the ones after it.',
    tooLong: '{{column}} is too long.',
    exponent:
      '{{column}} “{{value}}” was turned into scientific notation by a spreadsheet. Format the column as text and enter it again.',
    date: '{{column}} “{{value}}” was turned into a date by a spreadsheet. Format the column as text and enter it again.',
    noDigit:
      '{{column}} “{{value}}” has no digit. A cell may be missing from the row.',
    coordinate:
      '{{column}} “{{value}}” is not a position in degrees, such as 52.5097.',
  },
};

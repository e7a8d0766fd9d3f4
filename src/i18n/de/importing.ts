import type { importing as english } from '../en/importing';

export const importing: typeof english = {
  intro: {
    title: 'Ein ganzes Gebiet übernehmen',
    hint: 'Wählen Sie eine CSV-Datei mit den Spalten street, number, postcode und city. Möglich sind auch unit, customerName, phone, lat, lng und accessNotes. Andere Überschriften ordnen Sie in der Vorschau zu; vorher wird nichts gespeichert.',
  },
  choose: 'Datei wählen',
  chooseAnother: 'Andere Datei',
  columns: 'Spalten',
  pickColumns: 'Spalten zuordnen',
  notInFile: 'Nicht in der Datei',
  allColumnsKnown: 'Alle Spalten wurden erkannt.',
  unusedColumns: 'Diese Spalten werden ausgelassen: {{names}}.',
  preview: 'Vorschau',
  result: 'Ergebnis',
  counts: {
    newAddresses: 'Neue Adressen',
    newCustomers: 'Neue Kunden',
    knownAddresses: 'Bekannte Adressen',
    knownCustomers: 'Bekannte Kunden',
  },
  save: 'Importieren',
  saveGood: 'Gültige importieren',
  saving: 'Import läuft',
  saved: 'Importiert',
  handOut: 'Adressen verteilen',
  problem: 'Problem',
  problems_one: '{{count}} Zeile hat ein Problem',
  problems_other: '{{count, number}} Zeilen haben Probleme',
  problemsHint_one:
    'Sie wird nicht importiert. Speichern und korrigieren Sie sie, und importieren Sie dann diese Datei.',
  problemsHint_other:
    'Sie werden nicht importiert. Speichern und korrigieren Sie sie, und importieren Sie dann diese Datei.',
  saveProblems: 'Als CSV speichern',
  problemFile: 'zu-korrigieren.csv',
  line: 'Zeile {{line}}:',
  file: {
    workbook:
      'Das ist eine Arbeitsmappe, keine CSV-Datei. Wählen Sie in der Tabellenkalkulation „Speichern unter“ und „CSV UTF-8“.',
    encoding:
      'Diese Datei ist nicht in UTF-8, Namen würden verfälscht. Wählen Sie in der Tabellenkalkulation „Speichern unter“ und „CSV UTF-8“.',
    tooLarge:
      'Diese Datei ist größer als die erlaubten {{megabytes}} MB. Teilen Sie sie auf.',
    tooManyRows:
      'Diese Datei hat mehr als die erlaubten {{rows, number}} Zeilen. Teilen Sie sie auf.',
    empty:
      'Diese Datei ist leer: Sie braucht eine Kopfzeile und mindestens eine weitere Zeile.',
    quote:
      'Ein Anführungszeichen (") in Zeile {{line}} wird nicht geschlossen, daher lassen sich die folgenden Zeilen nicht trennen. Schließen oder entfernen Sie es.',
    otherHeader:
      'In Zeile {{line}} beginnt eine zweite Tabelle mit anderen Spalten. Speichern Sie jede Tabelle in einer eigenen Datei.',
    missingColumns:
      'In der Kopfzeile fehlen diese Pflichtspalten: {{columns}}. Benennen Sie sie in der Datei so, oder ordnen Sie sie in der Vorschau zu.',
    doubledColumns:
      'Die Kopfzeile nennt eine Spalte doppelt: {{columns}}. Benennen Sie eine um, oder ordnen Sie sie in der Vorschau zu.',
  },
  row: {
    missing: '{{column}} fehlt.',
    extraCells:
      'Die Zeile hat zu viele Zellen. Ein Wert, der das Trennzeichen enthält, braucht Anführungszeichen.',
    strayQuote:
      'Ein überzähliges Anführungszeichen hat diese Zeile mit den folgenden verbunden.',
    tooLong: '{{column}} ist zu lang.',
    exponent:
      '{{column}} „{{value}}“ wurde von einer Tabellenkalkulation in Exponentialschreibweise umgewandelt. Formatieren Sie die Spalte als Text und geben Sie den Wert neu ein.',
    date: '{{column}} „{{value}}“ wurde von einer Tabellenkalkulation in ein Datum umgewandelt. Formatieren Sie die Spalte als Text und geben Sie den Wert neu ein.',
    noDigit:
      '{{column}} „{{value}}“ enthält keine Ziffer. Vielleicht fehlt in der Zeile eine Zelle.',
    coordinate: '{{column}} „{{value}}“ ist keine Angabe in Grad wie 52,5097.',
  },
};

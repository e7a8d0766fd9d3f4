import type { privacy as english } from '../en/privacy';

export const privacy: typeof english = {
  customer: 'Kunde',
  edit: 'Bearbeiten',
  address: 'Adresse',
  accessNotes: 'Hinweise zum Zugang',
  consents: {
    title: 'Einwilligungen',
    none: 'Es wurde keine Einwilligung erteilt.',
  },
  work: {
    title: 'Aufträge und Besuche',
    none: 'Zu diesem Kunden wurde noch niemand geschickt.',
    task: 'Auftrag, fällig am {{date}}',
    visit: 'Besuch, {{when}}',
    files_one: '{{count, number}} Datei',
    files_other: '{{count, number}} Dateien',
    followUps_one: '{{count, number}} Wiedervorlage',
    followUps_other: '{{count, number}} Wiedervorlagen',
    attempts_one: '{{count, number}} Besuchsversuch',
    attempts_other: '{{count, number}} Besuchsversuche',
  },
  export: {
    action: 'Alle Daten exportieren',
    progress: 'Die Dateien werden gesammelt',
    done: 'Exportiert und im Protokoll vermerkt.',
  },
  withdrawal: {
    record: 'Widerruf erfassen',
    question: 'Hat der Haushalt diese Einwilligung widerrufen?',
    effect:
      'Sie erscheint dann überall als widerrufen, neben dem Original. Das lässt sich nicht rückgängig machen.',
    done: 'Der Widerruf ist erfasst.',
    mark: 'Widerrufen',
    since: 'Widerrufen am {{when}}',
    flag: 'Einwilligung widerrufen',
    flagMessage:
      'Der Haushalt hat eine Einwilligung aus diesem Besuch inzwischen widerrufen.',
  },
  erasure: {
    title: 'Löschung',
    how: 'Verlangt der Haushalt die Löschung, senden Sie diesen Befehl an die Stelle, die Ihren Lintel-Server betreibt.',
    effect:
      'Er entfernt Namen, Telefonnummer, Notizen, Standort, Fotos, Dateien und Unterschriften endgültig und storniert offene Aufträge. Ergebnisse und Zahlen bleiben.',
  },
  erased: {
    title: 'Personenbezogene Daten gelöscht',
    message:
      'Die Daten dieses Haushalts wurden am {{when}} gelöscht. Ergebnisse und Zahlen bleiben.',
    answer: 'Nicht beantwortet oder gelöscht',
    customerAt: 'einem Kunden ({{door}})',
  },
};

import type { sync as english } from '../en/sync';

export const sync: typeof english = {
  title: 'Abgleich',
  account: 'Konto',
  pending: '{{count, number}} zu senden',
  failed: '{{count, number}} fehlgeschlagen',
  never: {
    idle: 'Noch kein Abgleich',
    syncing: 'Abgleich…',
    offline: 'Offline',
    paused: 'Pausiert',
  },
  since: {
    idle: 'Stand {{when}}',
    syncing: 'Abgleich…',
    offline: 'Offline · {{when}}',
    paused: 'Pausiert · {{when}}',
  },
  announce: {
    idle: 'Alles ist abgeglichen.',
    offline: 'Offline. Ihre Einträge sind auf diesem Gerät gespeichert.',
    paused: 'Der Abgleich ist pausiert.',
    failed: 'Einige Einträge konnten nicht gesendet werden.',
  },
  paused: {
    title: 'Der Abgleich ist pausiert',
    message:
      'Sie können weiterarbeiten. Melden Sie sich erneut an, um Ihre Einträge ans Büro zu senden.',
    action: 'Erneut anmelden',
  },
  failedFiles_one: '{{count}} Datei konnte nicht hochgeladen werden.',
  failedFiles_other: '{{count}} Dateien konnten nicht hochgeladen werden.',
  retryAll: 'Alle wiederholen',
  clock: {
    title: 'Die Uhr dieses Geräts geht falsch',
    message:
      'Ihre Arbeit zählt trotzdem. Stellen Sie Datum und Uhrzeit auf automatisch, damit „Heute“ die richtigen Aufträge zeigt.',
  },
  storage: {
    title: 'Der Speicher ist fast voll',
    message:
      'Nur {{size}} sind frei. Schaffen Sie Platz für Fotos und Besuche.',
  },
  sending: {
    now: 'Wird an den Server gesendet. Sie können die Seite verlassen.',
    later:
      'Alles ist auf diesem Gerät gespeichert und geht mit dem nächsten Abgleich an den Server.',
    arrived: 'Der Server hat alles erhalten.',
    refused:
      'Der Server hat einige Änderungen abgelehnt. Welche, steht unter „Abgleich“.',
  },
  lastSync: 'Letzter Abgleich',
  syncNow: 'Jetzt abgleichen',
  allSent: {
    title: 'Nichts zu senden',
    hint: 'Das Büro hat alles, was Sie eingereicht haben.',
  },
  failedSection: 'Vom Server abgelehnt',
  pendingSection: 'Noch zu senden',
  uploadsSection: 'Dateien',
  uploadState: {
    Pending: 'Wartet',
    Uploading: 'Wird hochgeladen',
    Failed: 'Fehlgeschlagen',
  },
  nextTry: 'Nächster Versuch um {{time}}',
  file: '{{kind}} von {{subject}}',
  retryItem: 'Wiederholen: {{item}}',
  discard: 'Verwerfen',
  discardConfirm: 'Änderung verwerfen',
  discardItem: 'Verwerfen: {{item}}',
  discardQuestion: {
    title: 'Diese Änderung verwerfen?',
    message: '„{{item}}“ erreicht das Büro dann nicht.',
  },
  reopen: 'Als Entwurf öffnen',
  reopenItem: 'Als Entwurf öffnen: {{item}}',
  notice: {
    assigned_one: 'Neuer Auftrag',
    assigned_other: '{{count, number}} neue Aufträge',
    updated_one: 'Auftrag geändert',
    updated_other: '{{count, number}} Aufträge geändert',
    cancelled_one: 'Auftrag storniert',
    cancelled_other: '{{count, number}} Aufträge storniert',
    open: 'Unter „Meine Aufträge“ sehen Sie die Änderungen.',
  },
  unknownSubject: '(entfernt)',
  operations: {
    campaign: {
      save: 'Kampagne {{subject}} gespeichert',
      delete: 'Kampagne {{subject}} gelöscht',
    },
    address: {
      save: 'Adresse {{subject}} gespeichert',
      delete: 'Adresse {{subject}} gelöscht',
      allowContact: 'Kontakt erlaubt: {{subject}}',
    },
    customer: {
      save: 'Kunde {{subject}} gespeichert',
      delete: 'Kunde {{subject}} gelöscht',
    },
    task: {
      save: 'Auftrag {{subject}} gespeichert',
      cancel: 'Auftrag {{subject}} storniert',
      start: 'Auftrag {{subject}} begonnen',
      sendAgain: 'Auftrag {{subject}} wieder freigegeben',
    },
    visit: {
      submit: 'Besuch {{subject}}',
      accept: 'Besuch {{subject}} angenommen',
      return: 'Besuch {{subject}} zurückgegeben',
      dismiss: 'Besuch {{subject}} verworfen',
      withdrawConsent: 'Einwilligung {{subject}} widerrufen',
    },
    export: { record: 'Export für das Protokoll vermerkt' },
    followUp: {
      done: 'Wiedervorlage {{subject}} erledigt',
      convert: 'Wiedervorlage {{subject}} als Auftrag angelegt',
    },
    attempt: {
      record: 'Türversuch {{subject}}',
      undo: 'Türversuch {{subject}} zurückgenommen',
    },
  },
};

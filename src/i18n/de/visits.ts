import type { visits as english } from '../en/visits';

export const visits: typeof english = {
  title: 'Besuch',
  close: 'Besuch schließen',
  submit: 'Einreichen',
  submitted: 'Besuch eingereicht',
  allSteps: 'Schritte',
  progress: '{{number}} von {{total}} · {{name}}',
  stepName: 'Schritt {{number}}: {{name}}',
  steps: {
    arrival: 'Ankunft',
    questions: 'Fragen',
    consent: 'Einwilligung',
    attachments: 'Anhänge',
    outcome: 'Ergebnis',
    followUp: 'Wiedervorlage',
    signature: 'Unterschrift',
    review: 'Prüfen',
  },
  blocked: {
    consent: 'Es fehlt noch eine Pflicht-Einwilligung.',
    review: 'Ergänzen Sie zuerst, was noch fehlt.',
  },
  stillMissing: 'Das fehlt noch',
  fields: {
    consent: 'Einwilligung',
    givenBy: 'Einwilligung erteilt von',
    media: 'Fotos und Dateien',
    outcomeCode: 'Ergebnis des Besuchs',
    serviceTier: 'Tarif',
    notes: 'Notizen',
    householdName: 'Name des Haushalts',
    householdPhone: 'Telefon',
    dueDate: 'Fällig am',
    signature: 'Unterschrift',
    signerName: 'Wer unterschreibt?',
  },
  missing: {
    consent: 'Diese Einwilligung ist erforderlich.',
    givenBy: 'Geben Sie an, wer eingewilligt hat.',
    media:
      'Pro Besuch sind höchstens 20 Fotos und Dateien möglich. Entfernen Sie einige.',
    outcomeCode: 'Wählen Sie ein Ergebnis.',
    serviceTier: 'Zu diesem Ergebnis gehört ein Tarif.',
    householdName: 'Geben Sie den Namen des Haushalts ein.',
    dueDate: 'Wählen Sie, wann die Wiedervorlage fällig ist.',
    signature: 'Die Unterschrift fehlt. Ein Punkt genügt nicht.',
    signerName: 'Geben Sie an, wer unterschrieben hat.',
  },
  unanswered: {
    text: 'Geben Sie eine Antwort ein.',
    number: 'Geben Sie eine Zahl ein.',
    bool: 'Wählen Sie Ja oder Nein.',
    single: 'Wählen Sie eine Antwort.',
    multi: 'Wählen Sie mindestens eine Antwort.',
    photo: 'Fügen Sie mindestens ein Foto hinzu.',
  },
  range: {
    hint: {
      between: 'Von {{min}} bis {{max}}',
      atLeast: 'Mindestens {{min}}',
      atMost: 'Höchstens {{max}}',
    },
    error: {
      between: 'Geben Sie eine Zahl von {{min}} bis {{max}} ein.',
      atLeast: 'Geben Sie mindestens {{min}} ein.',
      atMost: 'Geben Sie höchstens {{max}} ein.',
    },
  },
  arrival: {
    question: 'Sind Sie an dieser Adresse?',
    confirm: 'Bestätigen',
    customer: 'Kunde',
    access: 'Hinweise zum Zugang',
    returned: 'Vom Büro zurückgegeben',
  },
  location: {
    title: 'Standort',
    record: 'Standort erfassen',
    recorded: 'Standort erfasst',
    accuracy: 'Auf {{metres}} m genau',
    remove: 'Standort entfernen',
    refused: 'Kein Zugriff auf den Standort',
    unavailable: 'Kein Standort gefunden',
    optional: 'Sie können den Besuch auch ohne Standort fortsetzen.',
  },
  permission: {
    inApp: 'Sie können den Zugriff in den Einstellungen erlauben.',
    inBrowser:
      'Sie können den Zugriff in den Website-Einstellungen neben der Adresszeile des Browsers erlauben.',
    open: 'Einstellungen öffnen',
  },
  questions: { none: 'Diese Kampagne enthält keine Fragen.' },
  consent: {
    none: 'Diese Kampagne braucht keine Einwilligung.',
    numbered: 'Einwilligung {{number}}',
    agree: 'Ich willige ein',
    read: 'Ganzen Text lesen',
    given: 'Erteilt',
    notGiven: 'Nicht erteilt',
    version: 'Version {{version}}',
  },
  camera: {
    title: 'Kamera',
    refused: 'Kein Zugriff auf die Kamera',
    reason:
      'Lintel braucht die Kamera für die Fotos zu diesem Besuch. Dateien können Sie weiterhin anhängen.',
    unavailable:
      'Es wurde keine Kamera gefunden. Dateien können Sie weiterhin anhängen.',
  },
  media: {
    count: '{{used}} von {{most}}',
    hint: 'PDF-Dateien und Bilder bis je 15 MB. Foto-Antworten zählen zu den 20.',
    inPreview: 'Hier werden beim Besuch Fotos aufgenommen oder ausgewählt.',
    caption: 'Beschriftung',
    captionOf: 'Beschriftung für {{name}}',
    open: '{{name}} öffnen',
    remove: '{{name}} entfernen',
    removal: {
      title: '{{name}} entfernen?',
      message: 'Der Anhang gehört dann nicht mehr zu diesem Besuch.',
    },
    awaited: 'Noch nicht eingegangen',
    failed: 'Nicht geladen. Wiederholen',
  },
  household: {
    title: 'Haushalt',
    noted: 'Vor Ort erfasste Kontaktdaten',
    known: 'Korrigieren Sie die Angaben, falls sie sich geändert haben.',
    unknown: 'Mit Name und Nummer kann das Büro zurückrufen.',
  },
  followUp: {
    type: 'Wie geht es weiter?',
    none: 'Keine Wiedervorlage',
    shortcuts: 'Schnellauswahl',
    note: 'Notiz',
  },
  signature: {
    prompt: 'Hier unterschreiben',
    pad: 'Unterschriftenfeld',
    meaning: 'Mit Ihrer Unterschrift bestätigen Sie die Angaben unten.',
    optional: 'Ohne Einwilligung ist die Unterschrift freiwillig.',
    clear: { short: 'Löschen', full: 'Unterschrift löschen' },
    covers: 'Das unterschreiben Sie',
    address: 'Adresse',
    signedAt: 'Unterschrieben am {{when}}',
    tooEarly:
      'Vervollständigen Sie zuerst das Ergebnis. Eine spätere Änderung löscht die Unterschrift.',
    outdated:
      'Das Büro hat die Adresse nach der Unterschrift geändert. Der Besuch muss neu unterschrieben werden.',
    warning: {
      title: 'Unterschriebene Angaben ändern?',
      message:
        'Diese Änderung löscht die Unterschrift. Der Haushalt muss erneut unterschreiben.',
      keep: 'Behalten',
      change: 'Ändern',
    },
  },
  content: {
    answers: 'Antworten',
    empty: 'Keine Angabe',
    changed: 'Geändert',
    before: 'Vorher: {{value}}',
  },
  decision: {
    Cancelled: {
      title: 'Vom Büro storniert',
      message: 'Diese Adresse muss nicht mehr besucht werden.',
    },
    Reassigned: {
      title: 'Vom Büro neu zugewiesen',
      message: 'Jemand anderes aus dem Team hat diesen Auftrag übernommen.',
    },
    Superseded: {
      title: 'Bereits eingereicht',
      message:
        'Zu diesem Auftrag wurde auf einem anderen Gerät ein Besuch eingereicht.',
    },
  },
  readOnly: {
    title: 'Entwurf, schreibgeschützt',
    hint: 'Ihr Entwurf lässt sich nicht mehr ändern oder einreichen. Er bleibt auf diesem Gerät, bis Sie ihn löschen.',
  },
  deletion: {
    action: 'Entwurf löschen',
    title: 'Diesen Entwurf löschen?',
    message:
      'Antworten, Fotos und Unterschrift gehen verloren. Das lässt sich nicht rückgängig machen.',
    keep: 'Entwurf behalten',
  },
  noDraft: {
    title: 'Kein Besuch in Arbeit',
    hint: 'Er wurde eingereicht, gelöscht oder noch nicht begonnen.',
    action: 'Auftrag öffnen',
  },
};

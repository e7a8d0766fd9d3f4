import type { review as english } from '../en/review';

export const review: typeof english = {
  counts: {
    waiting: 'Zu prüfen',
    followUps: 'Wiedervorlagen',
  },
  list: 'Liste',
  lists: {
    Pending: 'Zu prüfen',
    FollowUps: 'Offene Wiedervorlagen',
    Accepted: 'Angenommen',
    Returned: 'Zurückgegeben',
    Dismissed: 'Verworfen',
    All: 'Alle Besuche',
    Counted: 'Kampagnenergebnisse',
  },
  search: 'Adresse suchen',
  filters: 'Filter',
  liftFilter: 'Filter entfernen',
  count_one: '{{count}} Besuch',
  count_other: '{{count, number}} Besuche',
  emptyQueue: {
    title: 'Nichts zu prüfen',
    hint: 'Besuche erscheinen hier, sobald der Außendienst sie einreicht.',
  },
  emptyList: {
    title: 'Keine Besuche in dieser Liste',
    hint: 'Sie füllt sich, wenn Besuche eingereicht und geprüft werden.',
  },

  visit: 'Besuch',
  position: '{{position, number}} von {{total, number}}',
  previous: 'Zurück',
  previousVisit: 'Vorheriger Besuch',
  nextVisit: 'Nächster Besuch',
  openTask: 'Auftrag öffnen',
  agent: 'Außendienst',
  submitted: 'Eingereicht',
  campaign: 'Kampagne',
  customer: 'Kunde',
  reviewed: 'Geprüft',
  byAt: '{{name}}, {{moment}}',
  resubmitted: 'Erneut eingereicht',
  returnedWith: 'Mit diesem Kommentar zurückgegeben',
  answerTo: 'Nach diesem Kommentar erneut eingereicht',
  files_one: '{{received}} von {{count}} Datei erhalten',
  files_other: '{{received}} von {{count}} Dateien erhalten',
  flags: {
    late: 'Zu spät eingetroffen',
    lateBecause: {
      Cancelled:
        'Das Büro hat den Auftrag storniert. Er bleibt storniert, ob der Besuch angenommen oder verworfen wird.',
      Reassigned:
        'Das Büro hat den Auftrag neu zugewiesen. Dabei bleibt es, ob der Besuch angenommen oder verworfen wird.',
      Superseded:
        'Ein anderer Besuch zu diesem Auftrag traf zuerst ein. Annehmen oder Verwerfen ändert den Auftrag nicht.',
    },
    noSignature: 'Unterschrift fehlt noch',
    filesFollow: 'Das Fehlende folgt, sobald das Handy online ist.',
    farAway: 'Weit von der Adresse',
    distance: 'Der Besuch wurde {{metres, number}} m entfernt erfasst.',
    wrongClock: 'Handy-Uhr ging falsch',
    slow: 'Sie ging etwa {{time}} nach, die Zeiten unten sind also zu früh.',
    fast: 'Sie ging etwa {{time}} vor, die Zeiten unten sind also zu spät.',
    minutes: '{{amount}} Minuten',
    hours: '{{amount}} Stunden',
    days: '{{amount, number}} Tage',
  },

  accept: 'Annehmen',
  return: 'Zurückgeben',
  dismiss: 'Verwerfen',
  decided: {
    accept: 'Angenommen: {{door}}',
    return: 'Zurückgegeben: {{door}}',
    dismiss: 'Verworfen: {{door}}',
  },
  acceptEarly: {
    title: 'Trotz fehlender Dateien annehmen?',
    message:
      '{{files}}. Das Fehlende kann noch eintreffen, aber ein angenommener Besuch lässt sich nicht zurückgeben.',
    confirm: 'Trotzdem annehmen',
  },
  returning: {
    title: 'An den Außendienst zurückgeben',
    comment: 'Kommentar',
    hint: 'Schreiben Sie, was zu korrigieren ist. Das steht dann beim Auftrag.',
    confirm: 'Besuch zurückgeben',
  },
  dismissal: {
    title: 'Diesen Besuch verwerfen?',
    message:
      'Er bleibt erhalten, zählt aber nicht zu den Ergebnissen der Kampagne. Das lässt sich nicht rückgängig machen.',
  },
  bulk: {
    accept: 'Auswahl annehmen',
    checking: 'Besuche werden geprüft…',
    accepting: 'Besuche werden angenommen…',
    title_one: '{{count}} Besuch annehmen?',
    title_other: '{{count, number}} Besuche annehmen?',
    final: 'Das lässt sich nicht rückgängig machen.',
    leftOut_one:
      'Das lässt sich nicht rückgängig machen. {{count}} auffälliger Besuch bleibt zur Einzelprüfung.',
    leftOut_other:
      'Das lässt sich nicht rückgängig machen. {{count, number}} auffällige Besuche bleiben zur Einzelprüfung.',
    confirm_one: '{{count}} Besuch annehmen',
    confirm_other: '{{count, number}} Besuche annehmen',
    done_one: '{{count}} Besuch angenommen',
    done_other: '{{count, number}} Besuche angenommen',
    allMarked: 'Auffällige Besuche müssen Sie einzeln prüfen und annehmen.',
  },
};

import type { attempts as english } from '../en/attempts';

export const attempts: typeof english = {
  open: 'Kein Besuch…',
  meaning: {
    NoAnswer: 'Niemand hat geöffnet',
    NoAccess: 'Die Tür ist nicht erreichbar',
    Declined: 'Gilt für diese Kampagne',
    DoNotContact: 'Gilt für alle Kampagnen',
  },
  addDetails: 'Notiz oder Uhrzeit ergänzen',
  note: 'Notiz',
  comeBack: 'Wiederkommen',
  anyTime: 'Keine feste Zeit',
  thenChoose: 'Wählen Sie zum Speichern unten ein Ergebnis.',
  comeBackAt: 'Erneut: {{when}}',
  resultAt: '{{result}}: {{place}}',
  undone: 'Zurückgenommen',
  tries_one: '{{made}} von {{count}} Versuch',
  tries_other: '{{made}} von {{count}} Versuchen',
  noContact: {
    agent:
      'Dieser Haushalt wünscht keine Besuche oder Anrufe. Nur das Büro kann das aufheben.',
    planner:
      'Dieser Haushalt wünscht keine Besuche oder Anrufe. Seine Aufträge lassen sich nicht starten, und neue sind nicht möglich.',
  },
  allow: {
    action: 'Kontakt erlauben',
    title: 'Kontakt wieder erlauben?',
    hint: 'Der Außendienst darf diese Adresse dann besuchen. Ihr Name und Ihre Begründung werden dazu gespeichert.',
    reason: 'Begründung',
    done: 'Kontakt ist wieder erlaubt',
  },
};

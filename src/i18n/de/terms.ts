import type { terms as english } from '../en/terms';

export const terms: typeof english = {
  role: { agent: 'Außendienst', planner: 'Planung' },
  taskStatus: {
    Assigned: 'Zugewiesen',
    InProgress: 'In Arbeit',
    Submitted: 'Eingereicht',
    Returned: 'Zurückgegeben',
    Accepted: 'Angenommen',
    Cancelled: 'Storniert',
  },
  priority: { Low: 'Niedrig', Normal: 'Normal', High: 'Hoch' },
  campaignType: { Survey: 'Begehung', Canvass: 'Haustürberatung' },
  campaignStatus: { Draft: 'Entwurf', Active: 'Aktiv', Closed: 'Beendet' },
  connectionStatus: {
    None: 'Kein Anschluss',
    Planned: 'Anschluss geplant',
    Active: 'Anschluss aktiv',
  },
  outcomeKind: {
    Interested: 'Interessiert',
    NotInterested: 'Kein Interesse',
    NotHome: 'Nicht zu Hause',
    Ready: 'Bereit',
    NotReady: 'Nicht bereit',
    Other: 'Sonstiges',
  },
  questionType: {
    text: 'Text',
    number: 'Zahl',
    bool: 'Ja oder Nein',
    single: 'Einfachauswahl',
    multi: 'Mehrfachauswahl',
    photo: 'Foto',
  },
  followUpType: {
    Call: 'Anruf',
    Revisit: 'Erneuter Besuch',
    Install: 'Installation',
    Other: 'Sonstiges',
  },
  attemptResult: {
    NoAnswer: 'Niemand da',
    NoAccess: 'Kein Zugang',
    Declined: 'Abgelehnt',
    DoNotContact: 'Nicht kontaktieren',
  },
  mediaKind: { photo: 'Foto', file: 'Datei', signature: 'Unterschrift' },
  reviewState: {
    Pending: 'Wartet auf Prüfung',
    Accepted: 'Angenommen',
    Returned: 'Zurückgegeben',
    Dismissed: 'Verworfen',
  },
};

import type { progress as english } from '../en/progress';

export const progress: typeof english = {
  doors: {
    Live: 'Türen',
    Done: 'Erledigt',
    Open: 'Offen',
    Overdue: 'Überfällig',
    Waiting: 'Wartet auf das Büro',
  },
  visits: 'Besuche',
  perDay: 'Besuche pro Tag',
  earlier: 'Frühere Tage',
  later: 'Spätere Tage',
  outcomes: 'Ergebnisse',
  noVisits: 'Es wurde noch kein Besuch eingereicht.',
  tiers: 'Interesse nach Tarif',
  noTiers: 'Noch kein Haushalt hat einen Tarif gewählt.',
  attempts: 'Besuchsversuche',
  noAttempts: 'Bisher gab es keinen vergeblichen Versuch.',
  perAgent: 'Nach Person',
  perStreet: 'Nach Straße',
  searchStreets: 'Straßen suchen',
  more: 'Mehr anzeigen',
};

import type { handOut as english } from '../en/handOut';

export const handOut: typeof english = {
  title: 'Aufträge verteilen',
  doors: 'Welche Türen',
  lastImport: 'Nur der letzte Import ({{count, number}})',
  withoutTask: 'Noch ohne Auftrag in dieser Kampagne',
  places: { postcode: 'Postleitzahlen', street: 'Straßen' },
  typeForMore: 'Weitere finden Sie über die Suche.',
  doorCount_one: '{{count}} Tür',
  doorCount_other: '{{count, number}} Türen',
  taken_one:
    '{{count}} Adresse wird ausgelassen: Sie hat in dieser Kampagne schon einen Auftrag.',
  taken_other:
    '{{count, number}} Adressen werden ausgelassen: Sie haben in dieser Kampagne schon einen Auftrag.',
  banned_one:
    '{{count}} Adresse wird ausgelassen: Für sie gilt „Nicht kontaktieren“.',
  banned_other:
    '{{count, number}} Adressen werden ausgelassen: Für sie gilt „Nicht kontaktieren“.',
  allAgents: 'Gesamter Außendienst',
  chooseOne: 'Treffen Sie mindestens eine Auswahl.',
  firstDay: 'Erster Tag',
  doorsPerDay: 'Türen pro Tag',
  workingDays: 'Arbeitstage',
  plan: 'Plan',
  noPlan:
    'Wählen Sie Türen, Kampagne und Team, um zu sehen, wer wann wohin geht.',
  outsideCampaign:
    'Dieser Plan hat Tage außerhalb der Kampagne, die vom {{start}} bis zum {{end}} läuft.',
  moreAgents: 'Weitere Personen anzeigen',
  nothing: 'Keine Türen zu verteilen',
  save_one: '{{count}} Auftrag anlegen',
  save_other: '{{count, number}} Aufträge anlegen',
  saving: 'Aufträge werden angelegt',
  saved_one: '{{count}} Auftrag angelegt',
  saved_other: '{{count, number}} Aufträge angelegt',
};

import type { workList as english } from '../en/workList';
import { terms } from './terms';

export const workList: typeof english = {
  newTask: 'Neuer Auftrag',
  handOut: 'Verteilen',
  handOverToday: 'Heutige Aufträge übergeben',
  search: 'Straße oder Name',
  filters: 'Filter',
  address: 'Adresse',
  customer: 'Kunde',
  campaign: 'Kampagne',
  agent: 'Außendienst',
  dueDate: 'Fällig am',
  priority: 'Priorität',
  status: 'Status',
  noAgents: 'Laden Sie zuerst unter „Team“ jemanden für den Außendienst ein.',
  count_one: '{{count}} Auftrag',
  count_other: '{{count, number}} Aufträge',
  empty: {
    title: 'Noch keine Aufträge',
    hint: 'Legen Sie einen Auftrag an, oder importieren und verteilen Sie die Adressen eines Gebiets.',
  },
  states: {
    ...terms.taskStatus,
    Today: 'Heute fällig',
    Overdue: 'Überfällig',
    Open: 'Offen',
    Waiting: 'Wartet auf das Büro',
    Done: 'Erledigt',
    Live: 'Nicht storniert',
  },
  editor: {
    edit: 'Auftrag bearbeiten',
    save: 'Auftrag speichern',
    saved: 'Auftrag gespeichert',
    where: 'Was und wo',
    who: 'Wer und wann',
    fixed:
      'Kampagne und Adresse stehen fest, denn jemand könnte gerade ohne Netz an dieser Tür sein.',
    noCampaigns: 'Legen Sie zuerst unter „Kampagnen“ eine Kampagne an.',
    noCustomer: 'Kein bestimmter Kunde',
  },
  bulk: {
    reassign: 'Neu zuweisen',
    reschedule: 'Verschieben',
    prioritise: 'Priorität setzen',
    sendAgain: 'Wieder freigeben',
    cancel: 'Stornieren',
    sendAgainHint:
      'Jede Tür steht dann wieder auf der Liste des Außendienstes, und die Versuche zählen von vorn. Ausgenommen sind Türen mit „Nicht kontaktieren“.',
    newAgent: 'Zuweisen an',
    cancelWarning:
      'Das Stornieren ist endgültig. Ein bereits eingereichter Besuch kommt trotzdem in die Prüfung.',
    saving: 'Änderungen werden gespeichert',
    leftOut_one:
      '{{count}} Auftrag bleibt unverändert: Die Änderung ist nicht mehr möglich oder gilt schon.',
    leftOut_other:
      '{{count, number}} Aufträge bleiben unverändert: Die Änderung ist nicht mehr möglich oder gilt schon.',
    changed_one: '{{count}} Auftrag geändert',
    changed_other: '{{count, number}} Aufträge geändert',
    confirm: {
      reassign_one: '{{count}} Auftrag zuweisen',
      reassign_other: '{{count, number}} Aufträge zuweisen',
      reschedule_one: '{{count}} Auftrag verschieben',
      reschedule_other: '{{count, number}} Aufträge verschieben',
      prioritise_one: '{{count}} Auftrag ändern',
      prioritise_other: '{{count, number}} Aufträge ändern',
      sendAgain_one: '{{count}} Auftrag freigeben',
      sendAgain_other: '{{count, number}} Aufträge freigeben',
      cancel_one: '{{count}} Auftrag stornieren',
      cancel_other: '{{count, number}} Aufträge stornieren',
    },
  },
};

import type { followUps as english } from '../en/followUps';

export const followUps: typeof english = {
  count_one: '{{count, number}} offene Wiedervorlage',
  count_other: '{{count, number}} offene Wiedervorlagen',
  sort: 'Nach Fälligkeit sortieren',
  order: { earliest: 'Früheste zuerst', latest: 'Späteste zuerst' },
  type: 'Art',
  note: 'Notiz',
  dueDate: 'Fälligkeit',
  empty: {
    title: 'Keine offenen Wiedervorlagen',
    agent: 'Legen Sie bei einem Besuch eine an, dann finden Sie sie hier.',
    planner:
      'Hier erscheinen die Wiedervorlagen, die der Außendienst bei Besuchen anlegt.',
  },
  done: {
    action: 'Erledigt',
    question: 'Ist diese Wiedervorlage erledigt?',
    effect:
      'Die Wiedervorlage für {{place}} verschwindet endgültig aus der Liste.',
    result: 'Wiedervorlage erledigt',
  },
  convert: {
    action: 'Auftrag anlegen',
    question: 'In einen Auftrag umwandeln?',
    effect:
      'Daraus wird ein neuer Auftrag für {{place}}, mit derselben Fälligkeit.',
    result: 'Auftrag angelegt',
  },
  openTask: 'Auftrag öffnen',
  openOrigin: 'Ursprünglichen Auftrag öffnen',
};

import { CANVASS, SURVEY, type SampleCampaign } from './campaigns';

/** What has become of a door. */
export const FATES = {
  '.': 'assigned',
  p: 'inProgress',
  s: 'submitted',
  a: 'accepted',
  r: 'returned',
  c: 'cancelled',
  n: 'NoAnswer',
  g: 'NoAccess',
  d: 'Declined',
  x: 'DoNotContact',
} as const;

/** One agent's street for one day, counted from today, with a letter of `FATES` for each door. */
type Round = [
  agent: number,
  day: number,
  campaign: SampleCampaign,
  street: string,
  doors: string,
];

export const ROUNDS: Round[] = [
  [0, -5, CANVASS, 'Akazienallee', 'aadaaxa'],
  [0, -3, CANVASS, 'Birkenweg', 'adaaca'],
  [0, -1, CANVASS, 'Buchenstraße', 'asnrsdn'],
  [0, 0, CANVASS, 'Ahornstraße', '..p...............'],
  [0, 0, CANVASS, 'Eschenstraße', '........................'],
  [0, 0, CANVASS, 'Lindenhof', 'sndnsg.......c....'],
  [0, 0, SURVEY, 'Ulmenstraße', '...'],
  [0, 1, CANVASS, 'Kastanienallee', '............'],
  [1, -4, SURVEY, 'Am Wuhlegrund', 'aaaa'],
  [1, -2, SURVEY, 'Mühlenweg', 'aars'],
  [1, 0, SURVEY, 'Dorfanger', 'sp....'],
  [1, 2, SURVEY, 'Teichstraße', '.....'],
  [2, -4, CANVASS, 'Rosenweg', 'aadaa'],
  [2, -2, CANVASS, 'Tulpenstraße', 'anasgd'],
  [2, 0, CANVASS, 'Fliederhof', 'sn................'],
];

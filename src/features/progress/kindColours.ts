import type { OutcomeKind } from '../../../domain/campaign';
import { ChartColours } from '../../theme';

const [green, amber, blue, coral, slate, , , grey] = ChartColours;

export const KIND_COLOURS: Record<OutcomeKind, string> = {
  Interested: green,
  NotInterested: coral,
  NotHome: slate,
  Ready: blue,
  NotReady: amber,
  Other: grey,
};

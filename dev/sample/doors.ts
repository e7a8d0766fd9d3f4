import { SURVEY, type SampleCampaign } from './campaigns';
import { pick } from './pick';

const FIRST_NAMES =
  'Sabine Thomas Aylin Jürgen Katrin Minh Renate Lukas Olga Stefan Heike Murat Birgit Daniel Agnieszka Uwe Lena'.split(
    ' ',
  );
const LAST_NAMES =
  'Schneider Krüger Yılmaz Hoffmann Neumann Tran Köhler Wagner Petrenko Lehmann Böhme Richter Kaminski'.split(
    ' ',
  );
const FLATS = ['Ground floor', '1st floor', '2nd floor'];
const ACCESS_NOTES = [
  'Dog in the garden. Ring at the gate.',
  'Entrance at the back, past the garage.',
  'The bell is broken. Please knock.',
  'Works nights: not before 2 pm.',
];

/** The address and customer at one place in a street. A "hof" is a block of flats. */
export function sampleDoor(
  campaign: SampleCampaign,
  street: string,
  place: number,
  seed: number,
) {
  const hasFlats = street.endsWith('hof');
  return {
    address: {
      street,
      number: String(1 + (hasFlats ? Math.floor(place / FLATS.length) : place)),
      unit: hasFlats ? pick(FLATS, place) : undefined,
      postcode: campaign === SURVEY ? '12621' : '12623',
      accessNotes: seed % 7 === 0 ? pick(ACCESS_NOTES, seed) : undefined,
    },
    customer: {
      name: `${pick(FIRST_NAMES, seed)} ${pick(LAST_NAMES, seed)}`,
      // From the range that is kept free for fiction.
      phone: `+49 30 23125${String(seed).padStart(3, '0')}`,
      connectionStatus: campaign === SURVEY ? 'Planned' : 'None',
    },
  };
}

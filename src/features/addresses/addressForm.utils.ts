import { parseDecimal } from '../../../domain/answer';
import type { Customer } from '../../../domain/customer';
import type { Intent } from '../../../domain/operations';
import type { AddressDetails } from '../../services/database/queries/address.queries';
import { changedFields } from '../../shared/utils/edit.utils';

const TYPED_FIELDS = [
  'street',
  'number',
  'unit',
  'postcode',
  'city',
  'accessNotes',
  'lat',
  'lng',
] as const;
export type AddressField = (typeof TYPED_FIELDS)[number];

export interface AddressFormValues {
  id: string;
  texts: Record<AddressField, string>;
  customers: Customer[];
}

export function toFormValues(
  id: string,
  details: AddressDetails | undefined,
): AddressFormValues {
  const texts = TYPED_FIELDS.map(field => [
    field,
    String(details?.address[field] ?? ''),
  ]);
  return {
    id,
    texts: Object.fromEntries(texts),
    customers:
      details?.customers.map(customer => ({ phone: '', ...customer })) ?? [],
  };
}

/** Text that is no number becomes NaN, for the schema to refuse. */
function toCoordinate(text: string): number | null {
  return text.trim() === '' ? null : (parseDecimal(text) ?? NaN);
}

export function toAddress({ id, texts }: AddressFormValues) {
  return {
    id,
    ...texts,
    lat: toCoordinate(texts.lat),
    lng: toCoordinate(texts.lng),
  };
}

function saveIfChanged<Fields extends { id: string }>(
  entity: 'address' | 'customer',
  before: Fields | undefined,
  after: Fields,
): Intent[] {
  const changes = changedFields(before, after);
  return Object.keys(changes).length > 0
    ? [{ entity, action: 'save', payload: { ...changes, id: after.id } }]
    : [];
}

/** What the planner did between opening the form and saving it. */
export function intentsOfEdit(
  before: AddressFormValues | undefined,
  after: AddressFormValues,
): Intent[] {
  const earlier = before?.customers ?? [];
  return [
    ...saveIfChanged('address', before && toAddress(before), toAddress(after)),
    ...after.customers.flatMap(customer =>
      saveIfChanged(
        'customer',
        earlier.find(({ id }) => id === customer.id),
        customer,
      ),
    ),
    ...earlier
      .filter(({ id }) => !after.customers.some(customer => customer.id === id))
      .map(({ id }): Intent => ({
        entity: 'customer',
        action: 'delete',
        payload: { id },
      })),
  ];
}

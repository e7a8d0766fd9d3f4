import * as z from 'zod';
import {
  clearable,
  idField,
  nameField,
  noteField,
  shortTextField,
} from './fields';
import type { Instant } from './time';

export const latitudeField = z.number().min(-90).max(90);
export const longitudeField = z.number().min(-180).max(180);

export const addressSchema = z.object({
  id: idField,
  street: nameField,
  number: nameField,
  unit: clearable(shortTextField),
  postcode: nameField,
  city: nameField,
  lat: clearable(latitudeField),
  lng: clearable(longitudeField),
  accessNotes: clearable(noteField),
});

export interface Address extends z.output<typeof addressSchema> {
  orgId: string;
  doNotContact?: boolean;
  /** Who last lifted `doNotContact`, and why. */
  contactAllowed?: { by: string; at: Instant; reason: string };
}

type Door = Pick<Address, 'street' | 'number'> & { unit?: string | null };

export function doorLine({ street, number, unit }: Door): string {
  return unit ? `${street} ${number}, ${unit}` : `${street} ${number}`;
}

export function townLine({
  postcode,
  city,
}: Pick<Address, 'postcode' | 'city'>): string {
  return `${postcode} ${city}`;
}

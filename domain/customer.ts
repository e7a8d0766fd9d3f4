import * as z from 'zod';
import { clearable, idField, nameField, shortTextField } from './fields';

export const CONNECTION_STATUSES = ['None', 'Planned', 'Active'] as const;
export type ConnectionStatus = (typeof CONNECTION_STATUSES)[number];

export const customerSchema = z.object({
  id: idField,
  addressId: idField,
  name: nameField,
  phone: clearable(shortTextField),
  connectionStatus: z.enum(CONNECTION_STATUSES),
});

export type Customer = z.output<typeof customerSchema>;

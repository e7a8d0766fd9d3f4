import { customerSchema } from '../customer';
import { Refusal } from '../errors';
import { need, put, remove } from '../records';
import { defineRule, idPayload, mergeEdit } from './rule';

export const customerOperations = {
  save: defineRule({
    roles: ['planner'],
    payload: customerSchema.partial().required({ id: true }),
    apply(edit, { records }) {
      const current = records.get('customers', edit.id);
      const fields = mergeEdit(customerSchema, current, edit, {
        connectionStatus: 'None',
      });
      if (current && current.addressId !== fields.addressId) {
        throw new Refusal('customer_elsewhere');
      }
      need(records, 'addresses', fields.addressId);
      return [put('customers', { ...current, ...fields })];
    },
  }),

  delete: defineRule({
    roles: ['planner'],
    payload: idPayload,
    apply({ id }, { records }) {
      const { addressId } = need(records, 'customers', id);
      const work = [
        ...records.children('tasks', addressId),
        ...records.children('visits', addressId),
      ];
      if (work.some(({ customerId }) => customerId === id)) {
        throw new Refusal('customer_in_use');
      }
      return [remove('customers', id)];
    },
  }),
};

import { addressSchema } from '../address';
import { forbidsContact } from '../attempt';
import { Refusal } from '../errors';
import { noteField } from '../fields';
import { need, put, remove } from '../records';
import { defineRule, idPayload, mergeEdit } from './rule';

export const addressOperations = {
  save: defineRule({
    roles: ['planner'],
    payload: addressSchema.partial().required({ id: true }),
    apply(edit, { records, actor }) {
      const current = records.get('addresses', edit.id);
      return [
        put('addresses', {
          ...current,
          ...mergeEdit(addressSchema, current, edit),
          orgId: actor.orgId,
        }),
      ];
    },
  }),

  delete: defineRule({
    roles: ['planner'],
    payload: idPayload,
    apply({ id }, { records }) {
      need(records, 'addresses', id);
      if (records.children('tasks', id).length > 0) {
        throw new Refusal('address_in_use');
      }
      return [
        ...records
          .children('customers', id)
          .map(customer => remove('customers', customer.id)),
        remove('addresses', id),
      ];
    },
  }),

  allowContact: defineRule({
    roles: ['planner'],
    payload: idPayload.extend({ reason: noteField.min(1) }),
    apply({ id, reason }, { records, actor, at }) {
      const address = need(records, 'addresses', id);
      if (!address.doNotContact) {
        return [];
      }
      return [
        put('addresses', {
          ...address,
          doNotContact: false,
          contactAllowed: { by: actor.id, at, reason },
        }),
        ...records
          .children('attempts', id)
          .filter(forbidsContact)
          .map(attempt => put('attempts', { ...attempt, cleared: true })),
      ];
    },
  }),
};

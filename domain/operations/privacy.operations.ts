import { Refusal } from '../errors';
import { clearable, idField, keyField } from '../fields';
import { need, put } from '../records';
import { consentGiven } from '../signature';
import { shareConsent, withdrawalOf } from '../withdrawal';
import { defineRule, idPayload } from './rule';

export const withdrawConsent = defineRule({
  roles: ['planner'],
  payload: idPayload.extend({ consentTextId: keyField }),
  apply({ id, consentTextId }, { records, actor, at }) {
    const named = need(records, 'visits', id);
    if (!consentGiven(named, consentTextId)) {
      throw new Refusal('invalid_input', 'consentTextId: was not given');
    }
    const withdrawal = { consentTextId, at, recordedBy: actor.id };
    return records
      .children('visits', named.addressId)
      .filter(
        visit =>
          shareConsent(visit, named, consentTextId) &&
          !withdrawalOf(visit, consentTextId),
      )
      .map(visit =>
        put('visits', {
          ...visit,
          withdrawals: [...(visit.withdrawals ?? []), withdrawal],
        }),
      );
  },
});

/** An export is made on the device, even offline. This carries word of it to the audit trail. */
export const recordExport = defineRule({
  roles: ['planner'],
  payload: idPayload.extend({
    customerId: clearable(idField),
    campaignId: clearable(idField),
  }),
  apply: () => [],
});

import * as z from 'zod';
import {
  campaignFields,
  campaignSchema,
  DEFAULT_MAX_ATTEMPTS,
  versionConsentTexts,
  type Campaign,
} from '../campaign';
import { Refusal } from '../errors';
import { idField } from '../fields';
import { questionsSchema, type Question } from '../question';
import { need, put, remove, type RecordSource } from '../records';
import type { FormTemplate } from '../template';
import { defineRule, idPayload, mergeEdit } from './rule';

const savePayload = campaignFields
  .partial()
  .required({ id: true })
  .extend({
    template: z
      .object({ id: idField, questions: questionsSchema.optional() })
      .optional(),
  });

function nextSnapshot(
  { id, questions }: { id: string; questions?: Question[] },
  campaign: Omit<Campaign, 'templateId' | 'templateVersion'>,
  records: RecordSource,
): FormTemplate {
  const current = records.get('campaigns', campaign.id);
  const latest = current && need(records, 'templates', current.templateId);
  return {
    id,
    campaignId: campaign.id,
    version: (latest?.version ?? 0) + 1,
    questions: questions ?? latest?.questions ?? [],
    outcomeCodes: campaign.outcomeCodes,
    serviceTiers: campaign.serviceTiers,
    consentTexts: campaign.consentTexts,
  };
}

export const campaignOperations = {
  save: defineRule({
    roles: ['planner'],
    payload: savePayload,
    apply({ template, ...edit }, { records, actor, precedent }) {
      const current = records.get('campaigns', edit.id);
      const fields = mergeEdit(campaignSchema, current, edit, {
        offer: '',
        serviceTiers: [],
        consentTexts: [],
        maxAttempts: DEFAULT_MAX_ATTEMPTS,
        status: 'Draft',
      });
      // There is no way back to Draft, where a campaign with tasks could be deleted.
      const status =
        current && fields.status === 'Draft' ? current.status : fields.status;
      const consentTexts = versionConsentTexts(
        fields.consentTexts,
        current?.consentTexts ?? [],
      );
      const campaign = { ...fields, status, consentTexts, orgId: actor.orgId };

      if (!template) {
        if (
          !current ||
          edit.outcomeCodes ||
          edit.serviceTiers ||
          edit.consentTexts
        ) {
          throw new Refusal(
            'invalid_input',
            'template: a change to the form needs a new template id',
          );
        }
        return [put('campaigns', { ...current, ...campaign })];
      }
      if (records.get('templates', template.id)) {
        throw new Refusal('id_taken');
      }
      // After a restore a snapshot comes back as it was, even if a later one came back first.
      const snapshot =
        precedent?.template ?? nextSnapshot(template, campaign, records);
      const latest =
        current && current.templateVersion >= snapshot.version
          ? need(records, 'templates', current.templateId)
          : snapshot;
      return [
        put('templates', snapshot),
        put('campaigns', {
          ...campaign,
          outcomeCodes: latest.outcomeCodes,
          serviceTiers: latest.serviceTiers,
          consentTexts: latest.consentTexts,
          templateId: latest.id,
          templateVersion: latest.version,
        }),
      ];
    },
  }),

  delete: defineRule({
    roles: ['planner'],
    payload: idPayload,
    apply({ id }, { records }) {
      if (need(records, 'campaigns', id).status !== 'Draft') {
        throw new Refusal('campaign_not_draft');
      }
      return [
        ...records
          .children('templates', id)
          .map(template => remove('templates', template.id)),
        remove('campaigns', id),
      ];
    },
  }),
};

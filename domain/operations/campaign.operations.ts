import * as z from 'zod';
import {
  campaignFields,
  campaignSchema,
  DEFAULT_MAX_ATTEMPTS,
  versionConsentTexts,
} from '../campaign';
import { Refusal } from '../errors';
import { idField } from '../fields';
import { questionsSchema } from '../question';
import { need, put, remove } from '../records';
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

export const campaignOperations = {
  save: defineRule({
    roles: ['planner'],
    payload: savePayload,
    apply({ template, ...edit }, { records, actor }) {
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
      const snapshot: FormTemplate = {
        id: template.id,
        campaignId: campaign.id,
        version: (current?.templateVersion ?? 0) + 1,
        questions:
          template.questions ??
          (current
            ? need(records, 'templates', current.templateId).questions
            : []),
        outcomeCodes: campaign.outcomeCodes,
        serviceTiers: campaign.serviceTiers,
        consentTexts,
      };
      return [
        put('templates', snapshot),
        put('campaigns', {
          ...campaign,
          templateId: snapshot.id,
          templateVersion: snapshot.version,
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

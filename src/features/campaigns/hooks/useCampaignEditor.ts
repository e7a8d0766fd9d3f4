import { useCallback, useState } from 'react';
import { dequal } from 'dequal/lite';
import type { CampaignType } from '../../../../domain/campaign';
import { useTranslation } from '../../../i18n/language';
import type { CampaignWithForm } from '../../../services/database/queries/campaign.queries';
import {
  useAccount,
  useAction,
  useDevice,
  useFieldErrors,
  useGoBack,
  useLeaveGuard,
  useToast,
  useToday,
  type FieldErrors,
} from '../../../shared/hooks';
import {
  campaignFormSchema,
  fromDraft,
  saveIntent,
  toDraft,
  type CampaignDraft,
  type CampaignValues,
} from '../campaignDraft';
import { freshDraft, readyForm, usualOutcomes } from '../startingPoints';

export type CampaignEditor = ReturnType<typeof useCampaignEditor>;

/** With `isNew`, the source is only copied from. */
export function useCampaignEditor(
  source: CampaignWithForm | undefined,
  isNew: boolean,
) {
  const { t } = useTranslation();
  const { random } = useDevice();
  const { outbox } = useAccount();
  const today = useToday();
  const toast = useToast();
  const goBack = useGoBack();
  const findErrors = useFieldErrors();

  const [initial] = useState(() => {
    const stored = source && toDraft(source.campaign, source.questions);
    return stored && !isNew
      ? stored
      : freshDraft(random.uuid(), today, t, stored);
  });
  const [draft, setDraft] = useState(initial);
  const [refusals, setRefusals] = useState(0);
  const [preview, setPreview] = useState<CampaignValues>();
  const hasUnsavedChanges = !dequal(draft, initial);
  const release = useLeaveGuard(hasUnsavedChanges);
  const errors: FieldErrors =
    refusals > 0 ? findErrors(campaignFormSchema, fromDraft(draft)) : {};

  const edit = useCallback(
    (change: Partial<CampaignDraft>) =>
      setDraft(current => ({ ...current, ...change })),
    [],
  );

  /** The usual outcomes follow the type, until the planner has made them their own. */
  function changeType(type: CampaignType) {
    const areUsual = dequal(draft.outcomeCodes, usualOutcomes(draft.type, t));
    edit({ type, ...(areUsual && { outcomeCodes: usualOutcomes(type, t) }) });
  }

  function takeReadyForm(type: CampaignType) {
    const { questions, consentTexts } = readyForm(type, t, () => random.uuid());
    changeType(type);
    edit({
      questions,
      ...(draft.consentTexts.length === 0 && { consentTexts }),
    });
  }

  function check(candidate: CampaignDraft) {
    const { data } = campaignFormSchema.safeParse(fromDraft(candidate));
    if (!data) {
      setRefusals(refusals + 1);
    }
    return data;
  }

  function leave() {
    release();
    goBack();
  }

  const save = useAction(async () => {
    const values = check(draft);
    if (values) {
      await outbox.commit([
        saveIntent(values, isNew ? undefined : initial, random.uuid()),
      ]);
      toast({ message: t('campaigns.saved') });
      leave();
    }
  });

  return {
    draft,
    edit,
    changeType,
    takeReadyForm,
    /** The first error at a path or below it. */
    errorAt: (path: string) =>
      Object.entries(errors).find(([at]) =>
        `${at}.`.startsWith(`${path}.`),
      )?.[1],
    refusals,
    hasUnsavedChanges,
    preview,
    // The form can be tried before the campaign has a name.
    openPreview: () =>
      setPreview(check({ ...draft, name: t('campaigns.new') })),
    closePreview: () => setPreview(undefined),
    save,
    leave,
  };
}

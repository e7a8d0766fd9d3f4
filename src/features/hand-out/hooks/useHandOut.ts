import { useDeferredValue, useMemo, useState } from 'react';
import { dequal } from 'dequal/lite';
import { parseDecimal } from '../../../../domain/answer';
import {
  handOutSchema,
  planHandOut,
  tasksOfPlan,
  type HandOutTerms,
} from '../../../../domain/handOut';
import { inBuildings } from '../../../../domain/walkOrder';
import {
  listAgents,
  type CampaignChoice,
} from '../../../services/database/queries/choice.queries';
import {
  countDoors,
  findFreeBuildings,
  listFreeDoors,
  type DoorChoice,
} from '../../../services/database/queries/handOut.queries';
import {
  useAccount,
  useAction,
  useFieldErrors,
  useLiveQuery,
  useParams,
  useToday,
} from '../../../shared/hooks';
import { onlyOne } from '../../../shared/utils/list.utils';

export interface TypedTerms extends Pick<
  HandOutTerms,
  'agentIds' | 'weekdays'
> {
  campaignId?: string;
  firstDay?: string;
  doorsPerDay: string;
}

export function useHandOut(
  allCampaigns: CampaignChoice[],
  onSaved: (count: number) => void,
) {
  const { database, outbox } = useAccount();
  const params = useParams<'HandOut'>();
  const findErrors = useFieldErrors();
  const [choice, setChoice] = useState<DoorChoice>({
    isLastImport: params.source === 'import',
    postcodes: [],
    streets: [],
    search: '',
    isWithoutTask: true,
  });
  const [typed, setTyped] = useState<TypedTerms>({
    campaignId: params.campaignId,
    agentIds: [],
    firstDay: useToday(),
    weekdays: [1, 2, 3, 4, 5],
    doorsPerDay: '60',
  });
  const [refusals, setRefusals] = useState(0);
  const [progress, setProgress] = useState(0);

  const campaigns = allCampaigns.filter(({ status }) => status !== 'Closed');
  const agents =
    useLiveQuery(listAgents).data?.filter(({ active }) => active) ?? [];
  const campaign =
    campaigns.find(({ id }) => id === typed.campaignId) ?? onlyOne(campaigns);
  const campaignId = campaign?.id;
  const counts = useLiveQuery(countDoors, campaignId, choice).data;
  // The doors themselves are read only once there is someone to share them among.
  const plannedId = typed.agentIds.length > 0 ? campaignId : undefined;
  const found = useLiveQuery(findFreeBuildings, plannedId, choice).data;
  // The last answer stays on screen while the next loads, and is not what a save would make.
  const isPlanning =
    plannedId !== undefined &&
    !(found?.campaignId === plannedId && dequal(found.choice, choice));

  const terms = useMemo(
    () => ({
      ...typed,
      campaignId,
      doorsPerDay: parseDecimal(typed.doorsPerDay),
    }),
    [typed, campaignId],
  );
  // A tap or a key is painted first, and its plan afterwards.
  const plannedTerms = useDeferredValue(terms);
  const plans = useMemo(() => {
    const { data } = handOutSchema.safeParse(plannedTerms);
    return data && found && planHandOut(found.buildings, data);
  }, [plannedTerms, found]);

  const save = useAction(async () => {
    const { data } = handOutSchema.safeParse(terms);
    if (data) {
      const doors = await listFreeDoors(database, data.campaignId, choice);
      const intents = tasksOfPlan(
        planHandOut(inBuildings(doors), data),
        data.campaignId,
      );
      await outbox.commit(intents, { onProgress: setProgress });
      onSaved(intents.length);
    } else {
      setRefusals(refusals + 1);
    }
  });

  return {
    choice,
    terms: { ...typed, campaignId },
    errors: refusals > 0 ? findErrors(handOutSchema, terms) : {},
    refusals,
    campaigns,
    agents,
    campaign,
    counts,
    isPlanning,
    plans,
    save,
    progress,
    changeChoice: (changes: Partial<DoorChoice>) =>
      setChoice(current => ({ ...current, ...changes })),
    changeTerms: (changes: Partial<TypedTerms>) =>
      setTyped(current => ({ ...current, ...changes })),
  };
}

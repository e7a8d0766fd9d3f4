import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ATTEMPT_RESULTS } from '../../../../domain/attempt';
import {
  listAgents,
  listCampaignChoices,
} from '../../../services/database/queries/choice.queries';
import {
  TASK_STATES,
  type WorkFilter,
} from '../../../services/database/queries/workList.queries';
import {
  Button,
  Columns,
  FilterPills,
  Pill,
  Row,
  SearchBar,
  SelectField,
  Sheet,
} from '../../../shared/components';
import { useIsDesk, useLiveQuery } from '../../../shared/hooks';
import { Space } from '../../../theme';
import type { FilterParams } from '../hooks/useWorkList';

const ANY = 'any';
const unlessAny = (value: string) => (value === ANY ? undefined : value);

interface WorkFiltersProps {
  filter: WorkFilter;
  onSearch(text: string): void;
  onChange(changes: FilterParams): void;
}

export function WorkFilters({ filter, onSearch, onChange }: WorkFiltersProps) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const campaigns = useLiveQuery(listCampaignChoices).data ?? [];
  const agents = useLiveQuery(listAgents).data ?? [];
  const attempt = ATTEMPT_RESULTS.find(result => result === filter.attempt);
  const any = { value: ANY, label: t('common.all') };

  const pickers = (
    <Columns narrowest={200}>
      <SelectField
        label={t('workList.campaign')}
        options={[
          any,
          ...campaigns.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filter.campaignId ?? ANY}
        onChange={value => onChange({ campaignId: unlessAny(value) })}
      />
      <SelectField
        label={t('workList.agent')}
        options={[
          any,
          ...agents.map(({ id, displayName }) => ({
            value: id,
            label: displayName,
          })),
        ]}
        value={filter.agentId ?? ANY}
        onChange={value => onChange({ agentId: unlessAny(value) })}
      />
    </Columns>
  );

  return (
    <>
      <View style={styles.line}>
        <View style={styles.half}>
          <SearchBar
            label={t('workList.search')}
            value={filter.search}
            onChangeText={onSearch}
          />
        </View>
        {isDesk ? (
          <View style={styles.half}>{pickers}</View>
        ) : (
          <Pill
            icon="filter-variant"
            label={t('workList.filters')}
            isOn={Boolean(filter.campaignId ?? filter.agentId)}
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </View>
      <FilterPills
        label={t('workList.status')}
        options={[
          any,
          ...TASK_STATES.filter(
            state =>
              state === filter.state || (state !== 'Done' && state !== 'Live'),
          ).map(state => ({
            value: state,
            label: t(`workList.states.${state}`),
          })),
        ]}
        value={filter.state ?? ANY}
        onChange={value => onChange({ status: unlessAny(value) })}
      />
      {Boolean(filter.street ?? attempt) && (
        <Row>
          {filter.street ? (
            <Pill
              isOn
              icon="close"
              label={filter.street}
              onPress={() => onChange({ street: undefined, city: undefined })}
            />
          ) : null}
          {attempt && (
            <Pill
              isOn
              icon="close"
              label={t(`terms.attemptResult.${attempt}`)}
              onPress={() => onChange({ attempt: undefined })}
            />
          )}
        </Row>
      )}
      {isSheetOpen && (
        <Sheet
          title={t('workList.filters')}
          onClose={() => setIsSheetOpen(false)}
        >
          {pickers}
          <Button
            isMain
            label={t('common.done')}
            onPress={() => setIsSheetOpen(false)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: Space.md },
  half: { flex: 1 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ATTEMPT_RESULTS } from '../../../../domain/attempt';
import { useTranslation } from '../../../i18n/language';
import {
  TASK_STATES,
  type WorkFilter,
} from '../../../services/database/queries/workList.queries';
import {
  Button,
  FilterPills,
  Pill,
  Row,
  ScopePickers,
  SearchBar,
  Sheet,
} from '../../../shared/components';
import { useIsDesk } from '../../../shared/hooks';
import { Space } from '../../../theme';
import type { FilterParams } from '../hooks/useWorkList';

const ANY = 'any';

interface WorkFiltersProps {
  filter: WorkFilter;
  onSearch(text: string): void;
  onChange(changes: FilterParams): void;
}

export function WorkFilters({ filter, onSearch, onChange }: WorkFiltersProps) {
  const { t } = useTranslation();
  const isDesk = useIsDesk();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const attempt = ATTEMPT_RESULTS.find(result => result === filter.attempt);
  const any = { value: ANY, label: t('common.all') };

  const pickers = <ScopePickers scope={filter} onChange={onChange} />;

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
        onChange={value =>
          onChange({ status: value === ANY ? undefined : value })
        }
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

import { needsTier, OUTCOME_KINDS } from '../../../../domain/campaign';
import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../i18n/language';
import {
  Columns,
  IconButton,
  Row,
  Section,
  SelectField,
  Text,
  TextField,
  Toggle,
} from '../../../shared/components';
import { codeOf, type OutcomeDraft } from '../campaignDraft';
import type { CampaignEditor } from '../hooks/useCampaignEditor';
import { useCardList } from '../hooks/useCardList';
import { AddButton } from './AddButton';
import { FoldedCard } from './FoldedCard';

interface OutcomesSectionProps {
  editor: CampaignEditor;
}

export function OutcomesSection({ editor }: OutcomesSectionProps) {
  const { t } = useTranslation();
  const { draft, edit, errorAt } = editor;
  const outcomes = draft.outcomeCodes;
  const cards = useCardList(outcomes, outcomeCodes => edit({ outcomeCodes }));

  function renderCard(outcome: OutcomeDraft, place: number) {
    const { id } = outcome;
    const number = place + 1;
    const error = errorAt(`outcomeCodes.${place}`);
    const labelError = errorAt(`outcomeCodes.${place}.label`);
    const isTierFixed = needsTier({ ...outcome, requiresTier: false });
    return (
      <FoldedCard
        key={id}
        name={t('campaigns.outcomes.name', { number })}
        title={outcome.label || t('campaigns.outcomes.untitled')}
        summary={[
          t('campaigns.outcomes.countsAs', {
            kind: t(`terms.outcomeKind.${outcome.kind}`),
          }),
          needsTier(outcome) && t('campaigns.outcomes.needsTier'),
        ]}
        isOpen={id === cards.openId || Boolean(error)}
        onToggle={() => cards.toggle(id)}
        tools={
          <IconButton
            icon="trash-can-outline"
            label={t('campaigns.outcomes.delete', { number })}
            onPress={() => cards.remove(id, outcome.label)}
          />
        }
      >
        <Columns narrowest={200}>
          <TextField
            isRequired
            autoFocus={!outcome.label && !error}
            label={t('campaigns.outcomes.label')}
            value={outcome.label}
            error={labelError}
            onChangeText={label => cards.change(id, { label })}
          />
          <SelectField
            label={t('campaigns.outcomes.kind')}
            options={OUTCOME_KINDS.map(value => ({
              value,
              label: t(`terms.outcomeKind.${value}`),
            }))}
            value={outcome.kind}
            onChange={kind => cards.change(id, { kind })}
          />
          <TextField
            label={t('campaigns.outcomes.code')}
            hint={t('campaigns.outcomes.codeHint')}
            autoCapitalize="characters"
            autoCorrect={false}
            placeholder={codeOf(outcome)}
            value={outcome.code}
            error={labelError ? undefined : error}
            onChangeText={code => cards.change(id, { code })}
          />
        </Columns>
        <Row>
          <Toggle
            label={t('campaigns.outcomes.needsTier')}
            isChecked={needsTier(outcome)}
            isDisabled={isTierFixed}
            onChange={requiresTier => cards.change(id, { requiresTier })}
          />
          {isTierFixed && (
            <Text variant="detail" isQuiet>
              {t('campaigns.outcomes.tierFixed')}
            </Text>
          )}
        </Row>
      </FoldedCard>
    );
  }

  return (
    <Section title={t('campaigns.outcomes.title')}>
      {outcomes.map(renderCard)}
      <AddButton
        label={t('campaigns.outcomes.add')}
        count={outcomes.length}
        limit={LIMITS.outcomeCodes}
        error={outcomes.length === 0 ? errorAt('outcomeCodes') : undefined}
        onPress={() =>
          cards.add(id => ({
            id,
            code: '',
            label: '',
            kind: 'Other',
            requiresTier: false,
          }))
        }
      />
    </Section>
  );
}

import { CAMPAIGN_TYPES } from '../../../../domain/campaign';
import { useTranslation } from '../../../i18n/language';
import {
  Columns,
  DateField,
  RadioField,
  Section,
  TextField,
} from '../../../shared/components';
import type { CampaignEditor } from '../hooks/useCampaignEditor';

interface BasicsSectionProps {
  editor: CampaignEditor;
}

export function BasicsSection({ editor }: BasicsSectionProps) {
  const { t } = useTranslation();
  const { draft, edit, errorAt } = editor;
  return (
    <Section title={t('campaigns.basics')}>
      <Columns>
        <TextField
          isRequired
          label={t('campaigns.name')}
          value={draft.name}
          error={errorAt('name')}
          onChangeText={name => edit({ name })}
        />
        <RadioField
          isInline
          label={t('campaigns.type')}
          options={CAMPAIGN_TYPES.map(value => ({
            value,
            label: t(`terms.campaignType.${value}`),
          }))}
          value={draft.type}
          onChange={editor.changeType}
        />
      </Columns>
      <Columns narrowest={200}>
        <DateField
          isRequired
          label={t('campaigns.startDate')}
          value={draft.startDate}
          error={errorAt('startDate')}
          onChange={startDate => edit({ startDate })}
        />
        <DateField
          isRequired
          label={t('campaigns.endDate')}
          value={draft.endDate}
          earliest={draft.startDate}
          error={errorAt('endDate')}
          onChange={endDate => edit({ endDate })}
        />
        <TextField
          isRequired
          label={t('campaigns.tries')}
          hint={t('campaigns.triesHint')}
          inputMode="numeric"
          value={draft.maxAttempts}
          error={errorAt('maxAttempts')}
          onChangeText={maxAttempts => edit({ maxAttempts })}
        />
      </Columns>
      <Columns>
        <TextField
          multiline
          label={t('campaigns.offer')}
          hint={t('campaigns.offerHint')}
          value={draft.offer}
          error={errorAt('offer')}
          onChangeText={offer => edit({ offer })}
        />
        <TextField
          multiline
          label={t('campaigns.tiers')}
          hint={t('campaigns.tiersHint')}
          value={draft.serviceTiers}
          error={errorAt('serviceTiers')}
          onChangeText={serviceTiers => edit({ serviceTiers })}
        />
      </Columns>
    </Section>
  );
}

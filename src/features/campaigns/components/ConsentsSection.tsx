import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../i18n/language';
import {
  IconButton,
  Row,
  Section,
  Text,
  TextField,
  Toggle,
} from '../../../shared/components';
import type { ConsentDraft } from '../campaignDraft';
import type { CampaignEditor } from '../hooks/useCampaignEditor';
import { useCardList } from '../hooks/useCardList';
import { AddButton } from './AddButton';
import { FoldedCard } from './FoldedCard';

interface ConsentsSectionProps {
  editor: CampaignEditor;
}

export function ConsentsSection({ editor }: ConsentsSectionProps) {
  const { t } = useTranslation();
  const { draft, edit, errorAt } = editor;
  const consents = draft.consentTexts;
  const cards = useCardList(consents, consentTexts => edit({ consentTexts }));

  function renderCard(consent: ConsentDraft, place: number) {
    const { id } = consent;
    const number = place + 1;
    const error = errorAt(`consentTexts.${place}`);
    return (
      <FoldedCard
        key={id}
        name={t('campaigns.consents.name', { number })}
        title={consent.text || t('campaigns.consents.untitled')}
        summary={[
          t(
            `campaigns.consents.${consent.mandatory ? 'mandatory' : 'optional'}`,
          ),
        ]}
        isOpen={id === cards.openId || Boolean(error)}
        onToggle={() => cards.toggle(id)}
        tools={
          <IconButton
            icon="trash-can-outline"
            label={t('campaigns.consents.delete', { number })}
            onPress={() => cards.remove(id, consent.text)}
          />
        }
      >
        <TextField
          isRequired
          multiline
          autoFocus={!consent.text && !error}
          label={t('campaigns.consents.wording')}
          hint={t('campaigns.consents.wordingHint')}
          value={consent.text}
          error={error}
          onChangeText={text => cards.change(id, { text })}
        />
        <Row>
          <Toggle
            label={t('campaigns.consents.mandatory')}
            isChecked={consent.mandatory}
            onChange={mandatory => cards.change(id, { mandatory })}
          />
          <Text variant="detail" isQuiet>
            {t('campaigns.consents.mandatoryHint')}
          </Text>
        </Row>
      </FoldedCard>
    );
  }

  return (
    <Section title={t('campaigns.consents.title')}>
      {consents.length === 0 && (
        <Text isQuiet>{t('campaigns.consents.none')}</Text>
      )}
      {consents.map(renderCard)}
      <AddButton
        label={t('campaigns.consents.add')}
        count={consents.length}
        limit={LIMITS.consentTexts}
        onPress={() => cards.add(id => ({ id, text: '', mandatory: false }))}
      />
    </Section>
  );
}

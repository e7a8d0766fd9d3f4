import { shareConsent, withdrawalOf } from '../../../../domain/withdrawal';
import { useTranslation } from '../../../i18n/language';
import type { CustomerFile } from '../../../services/database/queries/customer.queries';
import {
  Banner,
  Button,
  Card,
  Row,
  Section,
  Text,
} from '../../../shared/components';
import { ConsentEntry } from '../../visits';
import { useWithdrawal } from '../hooks/useWithdrawal';

type ConsentsSectionProps = Pick<CustomerFile, 'visits'>;

/** Each consent that was given, once: under the newest visit that holds it. */
function givenConsents(visits: CustomerFile['visits']) {
  return visits.flatMap(({ visit, template, campaign }) =>
    template.consentTexts
      .filter(
        ({ id }) =>
          visits.find(other => shareConsent(other.visit, visit, id))?.visit ===
          visit,
      )
      .map(wording => ({ visit, wording, campaign })),
  );
}

export function ConsentsSection({ visits }: ConsentsSectionProps) {
  const { t } = useTranslation();
  const withdraw = useWithdrawal();
  const consents = givenConsents(visits);
  return (
    <Section title={t('privacy.consents.title')}>
      <Banner tone="danger" message={withdraw.error} />
      {consents.length === 0 && (
        <Text isQuiet>{t('privacy.consents.none')}</Text>
      )}
      {consents.map(({ visit, wording, campaign }) => (
        <Card key={`${visit.id} ${wording.id}`}>
          <Text variant="label">{campaign}</Text>
          <ConsentEntry visit={visit} wording={wording} />
          {!withdrawalOf(visit, wording.id) && (
            <Row>
              <Button
                kind="outline"
                label={t('privacy.withdrawal.record')}
                spokenLabel={`${t('privacy.withdrawal.record')}: ${wording.text}`}
                onPress={() => withdraw.run(visit.id, wording.id)}
              />
            </Row>
          )}
        </Card>
      ))}
    </Section>
  );
}

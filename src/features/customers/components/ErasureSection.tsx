import { useSelector } from 'react-redux';
import { useTranslation } from '../../../i18n/language';
import { Card, Section, Text } from '../../../shared/components';
import { selectSession } from '../../session';

interface ErasureSectionProps {
  customerId: string;
}

/** Submitted visits cannot be deleted in the app, so an erasure is the operator's to make. */
export function ErasureSection({ customerId }: ErasureSectionProps) {
  const { t } = useTranslation();
  const { organisation = '' } = useSelector(selectSession).remembered;
  return (
    <Section title={t('privacy.erasure.title')}>
      <Text>{t('privacy.erasure.how')}</Text>
      <Card>
        <Text selectable variant="detail">
          {`npm run admin -- erase-customer ${customerId} --org ${organisation} --yes`}
        </Text>
      </Card>
      <Text variant="detail" isQuiet>
        {t('privacy.erasure.effect')}
      </Text>
    </Section>
  );
}

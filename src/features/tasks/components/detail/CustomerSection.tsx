import { useNavigation } from '@react-navigation/native';
import type {
  ConnectionStatus,
  Customer,
} from '../../../../../domain/customer';
import { useTranslation } from '../../../../i18n/language';
import {
  Button,
  Chip,
  Contact,
  Section,
  Text,
} from '../../../../shared/components';
import type { Tone } from '../../../../theme';

const CONNECTION_TONES: Record<ConnectionStatus, Tone> = {
  None: 'neutral',
  Planned: 'info',
  Active: 'success',
};

interface CustomerSectionProps {
  customer: Customer | undefined;
  canCall: boolean;
  canOpen: boolean;
}

export function CustomerSection({
  customer,
  canCall,
  canOpen,
}: CustomerSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('tasks.customer.title');

  if (!customer) {
    return (
      <Section title={title}>
        <Text isQuiet>{t('tasks.customer.unknown')}</Text>
      </Section>
    );
  }
  const { id, name, phone, connectionStatus } = customer;
  return (
    <Section
      title={title}
      aside={
        canOpen && (
          <Button
            kind="plain"
            label={t('tasks.customer.open')}
            onPress={() => navigation.navigate('Customer', { customerId: id })}
          />
        )
      }
    >
      <Contact name={name} phone={phone} canCall={canCall} />
      <Chip
        icon="lan-connect"
        tone={CONNECTION_TONES[connectionStatus]}
        label={t(`terms.connectionStatus.${connectionStatus}`)}
      />
    </Section>
  );
}

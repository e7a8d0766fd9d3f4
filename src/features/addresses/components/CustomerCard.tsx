import { useNavigation } from '@react-navigation/native';
import {
  CONNECTION_STATUSES,
  type Customer,
} from '../../../../domain/customer';
import { useTranslation } from '../../../i18n/language';
import {
  Button,
  Card,
  Columns,
  IconButton,
  RadioField,
  Row,
  Text,
  TextField,
} from '../../../shared/components';
import type { FieldErrors } from '../../../shared/hooks';

interface CustomerCardProps {
  customer: Customer;
  place: number;
  isSaved: boolean;
  errors: FieldErrors;
  onChange(fields: Partial<Customer>): void;
  onRemove(): void;
}

export function CustomerCard({
  customer,
  place,
  isSaved,
  errors,
  onChange,
  onRemove,
}: CustomerCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('addresses.customer', { place });
  return (
    <Card role="group" aria-label={title}>
      <Row isSpread>
        <Text variant="strong" level={3}>
          {title}
        </Text>
        <IconButton
          icon="delete-outline"
          label={t('addresses.removeCustomer', { place })}
          onPress={onRemove}
        />
      </Row>
      <Columns>
        <TextField
          isRequired
          label={t('addresses.fields.customerName')}
          autoCapitalize="words"
          value={customer.name}
          error={errors.name}
          onChangeText={name => onChange({ name })}
        />
        <TextField
          label={t('addresses.fields.phone')}
          inputMode="tel"
          value={customer.phone}
          error={errors.phone}
          onChangeText={phone => onChange({ phone })}
        />
      </Columns>
      <RadioField
        isInline
        label={t('addresses.connection')}
        options={CONNECTION_STATUSES.map(value => ({
          value,
          label: t(`terms.connectionStatus.${value}`),
        }))}
        value={customer.connectionStatus}
        onChange={connectionStatus => onChange({ connectionStatus })}
      />
      {isSaved && (
        <Row>
          <Button
            kind="plain"
            icon="shield-account-outline"
            label={t('addresses.customerPage')}
            onPress={() =>
              navigation.navigate('Customer', { customerId: customer.id })
            }
          />
        </Row>
      )}
    </Card>
  );
}

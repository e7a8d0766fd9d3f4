import { useNavigation } from '@react-navigation/native';
import { doorLine, townLine, type Address } from '../../../../domain/address';
import type { Customer } from '../../../../domain/customer';
import { useTranslation } from '../../../i18n/language';
import { Button, Contact, Fact, Section } from '../../../shared/components';
import { DoNotContactBanner } from '../../attempts';

interface DetailsSectionProps {
  customer: Customer;
  address: Address;
}

export function DetailsSection({ customer, address }: DetailsSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, phone, connectionStatus } = customer;
  return (
    <Section
      title={t('privacy.customer')}
      aside={
        <Button
          kind="plain"
          label={t('privacy.edit')}
          onPress={() =>
            navigation.navigate(
              'AddressEditor',
              { addressId: address.id },
              { pop: true },
            )
          }
        />
      }
    >
      <DoNotContactBanner address={address} />
      <Contact name={name} phone={phone} canCall={!address.doNotContact} />
      <Fact
        label={t('privacy.address')}
      >{`${doorLine(address)}\n${townLine(address)}`}</Fact>
      <Fact label={t('privacy.accessNotes')}>{address.accessNotes}</Fact>
      <Fact label={t('addresses.connection')}>
        {t(`terms.connectionStatus.${connectionStatus}`)}
      </Fact>
    </Section>
  );
}

import { useNavigation } from '@react-navigation/native';
import {
  doorLine,
  townLine,
  type Address,
} from '../../../../../domain/address';
import { useTranslation } from '../../../../i18n/language';
import {
  Banner,
  Button,
  Fact,
  Row,
  Section,
  Text,
} from '../../../../shared/components';
import { useAction, useDevice, useToast } from '../../../../shared/hooks';

interface AddressSectionProps {
  address: Address;
  canEdit: boolean;
}

export function AddressSection({ address, canEdit }: AddressSectionProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const toast = useToast();
  // A unit would only confuse a maps app.
  const lines = [doorLine({ ...address, unit: undefined }), townLine(address)];

  const directions = useAction(async () => {
    if ((await device.openDirections(lines.join(', '))) === 'copied') {
      toast({ message: t('tasks.address.copied') });
    }
  });

  return (
    <Section
      title={t('tasks.address.title')}
      aside={
        canEdit && (
          <Button
            kind="plain"
            label={t('tasks.address.edit')}
            onPress={() =>
              navigation.navigate('AddressEditor', { addressId: address.id })
            }
          />
        )
      }
    >
      <Row isSpread>
        <Text selectable>{lines.join('\n')}</Text>
        <Button
          kind="outline"
          icon="directions"
          label={t('tasks.address.directions')}
          onPress={directions.run}
        />
      </Row>
      <Banner tone="danger" message={directions.error} />
      <Fact label={t('tasks.address.unit')}>{address.unit}</Fact>
      <Fact label={t('tasks.address.accessNotes')}>{address.accessNotes}</Fact>
    </Section>
  );
}

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { doorLine, townLine, type Address } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import { listAddresses } from '../../../services/database/queries/address.queries';
import {
  Button,
  Card,
  Field,
  ListCard,
  Row,
  SearchBar,
  Text,
} from '../../../shared/components';
import { useDevice, useLiveQuery } from '../../../shared/hooks';
import { addressCard } from './addressCard';

const SUGGESTIONS = 4;

interface AddressSearchProps {
  onPick(addressId: string): void;
}

function AddressSearch({ onPick }: AddressSearchProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { random } = useDevice();
  const [search, setSearch] = useState('');
  const matches = useLiveQuery(listAddresses, search, SUGGESTIONS).data;

  function handleNew() {
    const newId = random.uuid();
    onPick(newId);
    navigation.navigate('AddressEditor', { newId });
  }

  return (
    <>
      <SearchBar
        label={t('addresses.search')}
        value={search}
        onChangeText={setSearch}
      />
      <View>
        {matches?.rows.map(row => (
          <ListCard
            key={row.id}
            {...addressCard(row, t)}
            onPress={() => onPick(row.id)}
          />
        ))}
      </View>
      <Row isSpread>
        <Text variant="detail" isQuiet role="status">
          {matches &&
            t(
              matches.total > SUGGESTIONS
                ? 'addresses.narrowDown'
                : 'addresses.count',
              { count: matches.total },
            )}
        </Text>
        <Button
          kind="plain"
          icon="plus"
          label={t('addresses.new')}
          onPress={handleNew}
        />
      </Row>
    </>
  );
}

interface AddressPickerProps {
  address: Address | undefined;
  error?: string;
  /** Without it the address is fixed. */
  onChange?(addressId: string | undefined): void;
}

export function AddressPicker({
  address,
  error,
  onChange,
}: AddressPickerProps) {
  const { t } = useTranslation();
  return (
    <Field
      isRequired
      label={t('addresses.address')}
      error={address?.doNotContact ? t('errors.do_not_contact') : error}
    >
      {address ? (
        <Card style={styles.chosen}>
          <View style={styles.lines}>
            <Text variant="strong">{doorLine(address)}</Text>
            <Text variant="detail" isQuiet>
              {townLine(address)}
            </Text>
          </View>
          {onChange && (
            <Button
              kind="outline"
              label={t('addresses.change')}
              onPress={() => onChange(undefined)}
            />
          )}
        </Card>
      ) : (
        onChange && <AddressSearch onPick={onChange} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  chosen: { flexDirection: 'row', alignItems: 'center' },
  lines: { flex: 1 },
});

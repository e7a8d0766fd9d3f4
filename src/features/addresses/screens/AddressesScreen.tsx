import { useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { doorLine, townLine } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import { listAddresses } from '../../../services/database/queries/address.queries';
import {
  ActionBar,
  Button,
  EmptyState,
  NoMatch,
  RecordList,
  Screen,
  SearchBar,
} from '../../../shared/components';
import { usePagedQuery } from '../../../shared/hooks';
import { addressCard } from '../components/addressCard';

export function AddressesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const list = usePagedQuery(listAddresses, search);

  return (
    <Screen
      title={t('addresses.title')}
      footer={
        <ActionBar>
          <Button
            isMain
            kind="outline"
            label={t('addresses.import')}
            onPress={() => navigation.navigate('Import')}
          />
          <Button
            isMain
            label={t('addresses.new')}
            onPress={() => navigation.navigate('AddressEditor')}
          />
        </ActionBar>
      }
    >
      <RecordList
        query={list}
        controls={
          <SearchBar
            label={t('addresses.search')}
            value={search}
            onChangeText={setSearch}
          />
        }
        countLine={count => t('addresses.count', { count })}
        empty={
          search ? (
            <NoMatch onClear={() => setSearch('')} />
          ) : (
            <EmptyState
              icon="home-city-outline"
              title={t('addresses.empty.title')}
              hint={t('addresses.empty.hint')}
            />
          )
        }
        card={row => addressCard(row, t)}
        columns={[
          { title: t('addresses.address'), weight: 3, render: doorLine },
          { title: t('addresses.fields.city'), weight: 2, render: townLine },
          {
            title: t('addresses.customers'),
            weight: 3,
            render: row => row.customerNames,
          },
          { title: '', weight: 2, render: row => addressCard(row, t).marks },
        ]}
        onOpen={({ id }) =>
          navigation.navigate('AddressEditor', { addressId: id })
        }
      />
    </Screen>
  );
}

import { useTranslation } from '../../../i18n/language';
import { findAddressDetails } from '../../../services/database/queries/address.queries';
import { Loaded } from '../../../shared/components';
import { useLiveQuery, useParams } from '../../../shared/hooks';
import { AddressForm } from '../components/AddressForm';

export function AddressEditorScreen() {
  const { t } = useTranslation();
  const { addressId, newId } = useParams<'AddressEditor'>();
  // The browser's Forward button can bring back a `newId` that has been saved since.
  const query = useLiveQuery(findAddressDetails, addressId ?? newId);
  return addressId || query.data ? (
    <Loaded query={query} screenTitle={t('addresses.edit')}>
      {details => <AddressForm key={details.address.id} details={details} />}
    </Loaded>
  ) : (
    <AddressForm />
  );
}

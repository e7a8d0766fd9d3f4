import { useTranslation } from '../../../i18n/language';
import {
  findCustomerFile,
  findErasure,
} from '../../../services/database/queries/customer.queries';
import { EmptyState, Loaded, ScrollScreen } from '../../../shared/components';
import { useLiveQuery, useParams } from '../../../shared/hooks';
import { CustomerPage } from '../components/CustomerPage';

export function CustomerScreen() {
  const { t, format } = useTranslation();
  const { customerId } = useParams<'Customer'>();
  const query = useLiveQuery(findCustomerFile, customerId);
  const erasure = useLiveQuery(findErasure, customerId).data;

  return erasure ? (
    <ScrollScreen title={t('privacy.customer')}>
      <EmptyState
        icon="account-off-outline"
        title={t('privacy.erased.title')}
        hint={t('privacy.erased.message', { when: format.moment(erasure.at) })}
      />
    </ScrollScreen>
  ) : (
    <Loaded query={query} screenTitle={t('privacy.customer')}>
      {file => <CustomerPage file={file} />}
    </Loaded>
  );
}

import { doorLine } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import type { CustomerFile } from '../../../services/database/queries/customer.queries';
import {
  ActionBar,
  Banner,
  Button,
  Columns,
  ProgressBar,
  ScrollScreen,
} from '../../../shared/components';
import { useCustomerExport } from '../hooks/useCustomerExport';
import { ConsentsSection } from './ConsentsSection';
import { DetailsSection } from './DetailsSection';
import { ErasureSection } from './ErasureSection';
import { WorkSection } from './WorkSection';

interface CustomerPageProps {
  file: CustomerFile;
}

export function CustomerPage({ file }: CustomerPageProps) {
  const { t } = useTranslation();
  const { customer, address } = file;
  const { run, isBusy, fraction, error } = useCustomerExport(file);

  return (
    <ScrollScreen
      title={customer.name}
      subtitle={doorLine(address)}
      footer={
        <>
          <Banner tone="danger" message={error} />
          {isBusy && (
            <ProgressBar
              label={t('privacy.export.progress')}
              fraction={fraction}
            />
          )}
          <ActionBar>
            <Button
              isMain
              icon="download"
              label={t('privacy.export.action')}
              isBusy={isBusy}
              onPress={run}
            />
          </ActionBar>
        </>
      }
    >
      <Columns narrowest={340}>
        <>
          <DetailsSection customer={customer} address={address} />
          <ConsentsSection visits={file.visits} />
        </>
        <>
          <WorkSection file={file} />
          <ErasureSection customerId={customer.id} />
        </>
      </Columns>
    </ScrollScreen>
  );
}

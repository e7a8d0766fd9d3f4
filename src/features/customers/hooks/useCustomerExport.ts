import { useState } from 'react';
import { toInstant } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import type { CustomerFile } from '../../../services/database/queries/customer.queries';
import {
  useAccount,
  useAction,
  useDevice,
  useToast,
  useToday,
} from '../../../shared/hooks';
import { toArchive } from '../customerArchive';

export function useCustomerExport(file: CustomerFile) {
  const { t } = useTranslation();
  const { media, outbox } = useAccount();
  const { clock, files, random } = useDevice();
  const toast = useToast();
  const today = useToday();
  const [fraction, setFraction] = useState(0);

  const action = useAction(async () => {
    const { id: customerId, name } = file.customer;
    const archive = await toArchive(
      file,
      toInstant(clock.now()),
      async item => files.read(await media.load(item)),
      setFraction,
    );
    await outbox.commit([
      {
        entity: 'export',
        action: 'record',
        payload: { id: random.uuid(), customerId },
      },
    ]);
    await files.offer(archive, {
      name: `${name} ${today}.zip`,
      mime: 'application/zip',
    });
    toast({ message: t('privacy.export.done') });
  });

  return { ...action, fraction };
}

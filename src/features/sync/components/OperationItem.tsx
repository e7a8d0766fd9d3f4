import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import type { WaitingOperation } from '../../../services/database/queries/backlog.queries';
import { reopenRefusedVisit } from '../../../services/drafts/draft.service';
import { Button, Row } from '../../../shared/components';
import {
  useAccount,
  useAction,
  useConfirm,
  useDevice,
} from '../../../shared/hooks';
import { BacklogItem } from './BacklogItem';

interface OperationItemProps {
  operation: WaitingOperation;
  isFailed?: boolean;
}

export function OperationItem({
  operation: { id, name, subject, errorCode },
  isFailed,
}: OperationItemProps) {
  const { t } = useTranslation();
  const account = useAccount();
  const device = useDevice();
  const confirm = useConfirm();
  const navigation = useNavigation();
  const action = useAction((work: () => Promise<unknown>) => work());
  const item = t(`sync.operations.${name}`, {
    subject: subject ?? t('sync.unknownSubject'),
  });

  if (!isFailed) {
    return <BacklogItem icon="clock-outline" title={item} />;
  }

  async function discard() {
    const isSure = await confirm({
      title: t('sync.discardQuestion.title'),
      message: t('sync.discardQuestion.message', { item }),
      confirmLabel: t('sync.discardConfirm'),
      kind: 'danger',
    });
    if (isSure) {
      await account.outbox.discard(id);
    }
  }

  async function reopen() {
    const taskId = await reopenRefusedVisit(account, device, id);
    navigation.navigate('VisitWizard', { taskId });
  }

  return (
    <BacklogItem
      icon="cloud-alert-outline"
      title={item}
      error={action.error ?? t(`errors.${errorCode ?? 'internal'}`)}
    >
      <Row>
        <Button
          label={t('common.retry')}
          spokenLabel={t('sync.retryItem', { item })}
          onPress={() => action.run(() => account.outbox.retry(id))}
        />
        {name === 'visit.submit' ? (
          <Button
            kind="outline"
            label={t('sync.reopen')}
            spokenLabel={t('sync.reopenItem', { item })}
            onPress={() => action.run(reopen)}
          />
        ) : (
          <Button
            kind="outline"
            label={t('sync.discard')}
            spokenLabel={t('sync.discardItem', { item })}
            onPress={() => action.run(discard)}
          />
        )}
      </Row>
    </BacklogItem>
  );
}

import { useSelector } from 'react-redux';
import { invitationLinks, type IssuedCode } from '../../../../domain/account';
import { useTranslation } from '../../../i18n/language';
import { Button, Dialog, Fact, Text } from '../../../shared/components';
import { selectSession } from '../../session';

interface CodeDialogProps {
  issued: IssuedCode;
  onClose(): void;
}

/** Says where a code went or, if no message could be sent, shows it. */
export function CodeDialog({ issued, onClose }: CodeDialogProps) {
  const { t, format } = useTranslation();
  const { serverAddress = '' } = useSelector(selectSession).remembered;
  const { toPassOn, expiresAt } = issued;
  const { displayName: name, login } = issued.member;
  const outcome = toPassOn ? 'passOn' : 'sent';

  return (
    <Dialog
      title={t(`agents.code.${outcome}.title`)}
      closeLabel={null}
      action={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <Text>
        {t(`agents.code.${outcome}.message`, {
          name,
          login,
          until: format.moment(expiresAt),
        })}
      </Text>
      {toPassOn && (
        <>
          <Fact label={t('session.code.label')}>
            <Text variant="display" selectable>
              {toPassOn.code.replace(/^\d{4}/, '$& ')}
            </Text>
          </Fact>
          <Fact label={t('session.serverAddress')}>{serverAddress}</Fact>
          <Fact label={t('session.organisation')}>{toPassOn.organisation}</Fact>
          <Fact label={t('session.login')}>{login}</Fact>
          <Fact label={t('agents.code.link')}>
            <Text variant="detail" selectable>
              {invitationLinks(serverAddress, { ...toPassOn, login }).browser}
            </Text>
          </Fact>
        </>
      )}
    </Dialog>
  );
}

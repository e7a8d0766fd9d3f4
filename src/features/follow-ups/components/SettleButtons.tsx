import { StyleSheet } from 'react-native';
import { doorLine } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import type { OpenFollowUp } from '../../../services/database/queries/followUp.queries';
import { Button } from '../../../shared/components';
import { Space } from '../../../theme';
import type { Settlement } from '../hooks/useOpenFollowUps';

interface SettleButtonsProps {
  followUp: OpenFollowUp;
  onSettle(action: Settlement, followUp: OpenFollowUp): void;
}

export function SettleButtons({ followUp, onSettle }: SettleButtonsProps) {
  const { t } = useTranslation();
  const actions: Settlement[] = followUp.doNotContact
    ? ['done']
    : ['done', 'convert'];
  return actions.map(action => {
    const label = t(`followUps.${action}.action`);
    return (
      <Button
        key={action}
        kind="outline"
        label={label}
        spokenLabel={`${label}: ${doorLine(followUp)}`}
        style={styles.button}
        onPress={() => onSettle(action, followUp)}
      />
    );
  });
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: Space.sm },
});

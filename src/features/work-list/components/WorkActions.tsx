import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import { ActionBar, Button, Row } from '../../../shared/components';
import { useIsDesk } from '../../../shared/hooks';

interface WorkActionsProps {
  campaignId: string | undefined;
}

export function WorkActions({ campaignId }: WorkActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const Frame = useIsDesk() ? Row : ActionBar;
  return (
    <Frame>
      <Button
        icon="plus"
        label={t('workList.newTask')}
        onPress={() => navigation.navigate('TaskEditor', { campaignId })}
      />
      <Button
        kind="outline"
        icon="account-arrow-right-outline"
        label={t('workList.handOut')}
        onPress={() => navigation.navigate('HandOut', { campaignId })}
      />
      <Button
        kind="outline"
        icon="home-city-outline"
        label={t('addresses.title')}
        onPress={() => navigation.navigate('Addresses')}
      />
      <Button
        kind="outline"
        icon="file-upload-outline"
        label={t('addresses.import')}
        onPress={() => navigation.navigate('Import')}
      />
    </Frame>
  );
}

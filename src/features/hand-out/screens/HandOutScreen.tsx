import { useState } from 'react';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import { listCampaignChoices } from '../../../services/database/queries/choice.queries';
import {
  ActionBar,
  Button,
  Loaded,
  ScrollScreen,
} from '../../../shared/components';
import { useLiveQuery } from '../../../shared/hooks';
import { SendProgress } from '../../sync';
import { HandOutForm } from '../components/HandOutForm';

export function HandOutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [savedCount, setSavedCount] = useState<number>();
  // The form waits for these, since its count of doors depends on the campaign.
  const campaigns = useLiveQuery(listCampaignChoices);

  if (savedCount === undefined) {
    return (
      <Loaded query={campaigns} screenTitle={t('handOut.title')}>
        {all => <HandOutForm allCampaigns={all} onSaved={setSavedCount} />}
      </Loaded>
    );
  }
  return (
    <ScrollScreen
      title={t('handOut.title')}
      footer={
        <ActionBar>
          <Button
            isMain
            label={t('common.done')}
            onPress={() =>
              navigation.dispatch(
                StackActions.popTo('Home', { screen: 'Tasks' }),
              )
            }
          />
        </ActionBar>
      }
    >
      <SendProgress
        title={t('handOut.saved', { count: savedCount })}
        total={savedCount}
      />
    </ScrollScreen>
  );
}

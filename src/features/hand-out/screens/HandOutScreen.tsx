import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StackActions, useNavigation } from '@react-navigation/native';
import { ActionBar, Button, ScrollScreen } from '../../../shared/components';
import { SendProgress } from '../../sync';
import { HandOutForm } from '../components/HandOutForm';

export function HandOutScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [savedCount, setSavedCount] = useState<number>();

  if (savedCount === undefined) {
    return <HandOutForm onSaved={setSavedCount} />;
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

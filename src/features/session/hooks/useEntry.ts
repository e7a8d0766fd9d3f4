import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { StackActions, useNavigation } from '@react-navigation/native';
import { nameField } from '../../../../domain/fields';
import type { Credentials } from '../../../services/services.types';
import { useServices } from '../../../shared/hooks';
import { selectSyncStatus } from '../../sync';
import { selectSession } from '../session.slice';

export const SERVER_FIELD = { serverAddress: nameField };

const GO_HOME = StackActions.popTo('Home');

/** What both ways in share: by password and by code, signed out or with sync paused. */
export function useEntry() {
  const { session, device } = useServices();
  const navigation = useNavigation();
  const { user, remembered } = useSelector(selectSession);
  const { phase } = useSelector(selectSyncStatus);
  // A sign-in starts the navigator afresh, on the same link. The screen then has nothing to do.
  const [isNeedless] = useState(user !== undefined && phase !== 'paused');

  useEffect(() => {
    if (isNeedless) {
      navigation.dispatch(GO_HOME);
    }
  }, [isNeedless, navigation]);

  async function enter(credentials: Credentials) {
    await session.signIn(credentials);
    if (session.state.get().account?.user.id === user?.id) {
      navigation.dispatch(GO_HOME);
    }
  }

  const known = {
    serverAddress: device.serverAddress ?? remembered.serverAddress ?? '',
    organisation: remembered.organisation ?? '',
    login: remembered.login ?? '',
  };
  return { known, enter };
}

import { useSelector } from 'react-redux';
import { useNavigation } from '@react-navigation/native';
import { loginRequestSchema } from '../../../../domain/protocol';
import { useAction } from '../../../shared/hooks';
import { useTextForm } from '../../../shared/hooks/useTextForm';
import { selectSession } from '../session.slice';
import { SERVER_FIELD, useEntry } from './useEntry';

const credentialsSchema = loginRequestSchema.extend(SERVER_FIELD);

export function useSignIn() {
  const navigation = useNavigation();
  const { user, lockedBy } = useSelector(selectSession);
  const { known, enter } = useEntry();
  const form = useTextForm({ ...known, password: '' });

  const signIn = useAction(async () => {
    const credentials = form.validate(credentialsSchema);
    if (credentials) {
      await enter(credentials);
    }
  });

  function openCodeScreen() {
    const { serverAddress: server, organisation, login } = form.values;
    navigation.navigate('EnterCode', { server, organisation, login });
  }

  const reason = user ? ('pause' as const) : lockedBy;
  return { form, reason, signIn, openCodeScreen };
}

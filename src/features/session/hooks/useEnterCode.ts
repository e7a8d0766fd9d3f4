import { useState } from 'react';
import { identitySchema, redeemCodeSchema } from '../../../../domain/account';
import { redeemCode, requestCode } from '../../../services/api/account.api';
import { useAction, useParams, useServices } from '../../../shared/hooks';
import { useTextForm } from '../../../shared/hooks/useTextForm';
import { SERVER_FIELD, useEntry } from './useEntry';

const requestSchema = identitySchema.extend(SERVER_FIELD);
const redeemSchema = redeemCodeSchema.extend(SERVER_FIELD);

export function useEnterCode() {
  const { session, device } = useServices();
  const link = useParams<'EnterCode'>();
  const { known, enter } = useEntry();
  const [hasAsked, setHasAsked] = useState(false);
  const form = useTextForm({
    // Where the address is not shown, a link must not be able to change it.
    serverAddress: device.serverAddress ?? link.server ?? known.serverAddress,
    organisation: link.organisation ?? known.organisation,
    login: link.login ?? known.login,
    code: '',
    password: '',
  });

  const ask = useAction(async () => {
    setHasAsked(false);
    const request = form.validate(requestSchema);
    if (request) {
      const { serverAddress, ...identity } = request;
      await requestCode(session.publicApi(serverAddress), identity);
      setHasAsked(true);
    }
  });

  const redeem = useAction(async () => {
    const request = form.validate(redeemSchema);
    if (request) {
      const { serverAddress, code, ...credentials } = request;
      await redeemCode(session.publicApi(serverAddress), {
        ...credentials,
        code,
      });
      await enter({ ...credentials, serverAddress });
    }
  });

  return { form, hasAsked, ask, redeem };
}

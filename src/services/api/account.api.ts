import type {
  ChangePasswordRequest,
  Identity,
  RedeemCodeRequest,
} from '../../../domain/account';
import type { Api } from '../services.types';

/** The answer is the same whether or not the account exists. */
export async function requestCode(api: Api, identity: Identity): Promise<void> {
  await api.post('/auth/code/request', identity);
}

export async function redeemCode(
  api: Api,
  request: RedeemCodeRequest,
): Promise<void> {
  await api.post('/auth/code/redeem', request);
}

export async function changePassword(
  api: Api,
  request: ChangePasswordRequest,
): Promise<void> {
  await api.post('/auth/password', request);
}

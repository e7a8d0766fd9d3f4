import { CODE_SCREEN_PATH } from '../../../domain/account';
import { ROLES } from '../../../domain/user';
import type { Route } from '../../shared/routes';
import { AccountScreen } from './screens/AccountScreen';
import { EnterCodeScreen } from './screens/EnterCodeScreen';
import { SignInScreen } from './screens/SignInScreen';

export { selectSession, sessionSlice } from './session.slice';

export const sessionRoutes: Route[] = [
  {
    name: 'SignIn',
    path: 'sign-in',
    screen: SignInScreen,
    audience: ['signedOut'],
  },
  {
    name: 'SignInAgain',
    path: 'sign-in-again',
    screen: SignInScreen,
    audience: ROLES,
  },
  {
    name: 'EnterCode',
    path: CODE_SCREEN_PATH,
    screen: EnterCodeScreen,
    // Someone with unsent work must be able to replace a forgotten password without signing out.
    audience: ['signedOut', ...ROLES],
  },
  { name: 'Account', path: 'account', screen: AccountScreen, audience: ROLES },
];

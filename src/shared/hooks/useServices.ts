import { createContext, useContext, type Context } from 'react';
import type { Device } from '../../services/device/device.types';
import type { Account, Services } from '../../services/services.types';

export const ServicesContext = createContext<Services | undefined>(undefined);
export const AccountContext = createContext<Account | undefined>(undefined);

export function useProvided<Value>(
  context: Context<Value | undefined>,
  name: string,
): Value {
  const value = useContext(context);
  if (!value) {
    throw new Error(`No ${name} is provided here.`);
  }
  return value;
}

export function useServices(): Services {
  return useProvided(ServicesContext, 'services');
}

export function useDevice(): Device {
  return useServices().device;
}

/** Only for screens behind the sign-in. */
export function useAccount(): Account {
  return useProvided(AccountContext, 'account');
}

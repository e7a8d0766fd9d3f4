import { use, useSyncExternalStore, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { Store } from '@reduxjs/toolkit';
import type { Services } from '../../services/services.types';
import { AccountContext, ServicesContext } from '../../shared/hooks';
import { ConfirmProvider } from './ConfirmProvider';

export interface Runtime {
  services: Services;
  store: Store;
}

interface RuntimeProvidersProps {
  runtime: Promise<Runtime>;
  children: ReactNode;
}

export function RuntimeProviders({ runtime, children }: RuntimeProvidersProps) {
  const { services, store } = use(runtime);
  const { state } = services.session;
  const { account } = useSyncExternalStore(state.subscribe, state.get);

  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        {/* The key drops every screen and dialog of the last user. */}
        <AccountContext key={account?.user.id} value={account}>
          <ConfirmProvider>{children}</ConfirmProvider>
        </AccountContext>
      </ServicesContext>
    </Provider>
  );
}

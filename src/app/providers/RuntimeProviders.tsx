import { use, useMemo, useSyncExternalStore, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Provider } from 'react-redux';
import type { Store } from '@reduxjs/toolkit';
import type { Services } from '../../services/services.types';
import {
  AccountContext,
  FormatsContext,
  ServicesContext,
} from '../../shared/hooks';
import { createFormats } from '../../shared/utils/format.utils';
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
  const { language } = useTranslation().i18n;
  const formats = useMemo(() => createFormats(language), [language]);
  const { state } = services.session;
  const { account } = useSyncExternalStore(state.subscribe, state.get);

  return (
    <Provider store={store}>
      <ServicesContext value={services}>
        <FormatsContext value={formats}>
          {/* The key drops every screen and dialog of the last user. */}
          <AccountContext key={account?.user.id} value={account}>
            <ConfirmProvider>{children}</ConfirmProvider>
          </AccountContext>
        </FormatsContext>
      </ServicesContext>
    </Provider>
  );
}

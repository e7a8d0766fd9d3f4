import type { ComponentType, ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { chooseLocale, createI18n, LANGUAGE_SETTING } from '../../../../i18n';
import { LanguageProvider } from '../../../../i18n/language';
import { createServices } from '../../../createServices';
import type { Services } from '../../../services.types';
import type { Device } from '../../device.types';
import { loadIconFont } from './iconFont';
import { OtherTabScreen } from './OtherTabScreen';
import { PageLanguage } from './PageLanguage';
import { dropSelectionAtControls } from './straySelection';
import { takeTurns, type TabState } from './tabTurns';

interface AppProps {
  device: Device;
  startServices(): Promise<Services>;
  children: ReactNode;
}

/** Shows the app while it is this tab's turn, and otherwise the offer to take over. */
export function mountApp(App: ComponentType<AppProps>, device: Device): void {
  loadIconFont();
  dropSelectionAtControls();
  const root = createRoot(document.getElementById('root') as HTMLElement);
  let services: Promise<Services> | undefined;
  const startServices = () => (services = createServices(device));
  const turns = takeTurns(async () => (await services)?.stop());

  function pageFor(state: TabState) {
    if (state === 'running') {
      return (
        <App device={device} startServices={startServices}>
          <PageLanguage />
        </App>
      );
    }
    const chosen = localStorage.getItem(LANGUAGE_SETTING);
    return (
      <LanguageProvider
        i18n={createI18n(chooseLocale(device.languages, chosen))}
      >
        <PageLanguage />
        <OtherTabScreen state={state} onTakeOver={turns.takeOver} />
      </LanguageProvider>
    );
  }

  let release: ServiceWorker | null = null;
  void navigator.serviceWorker.ready.then(({ active }) => (release = active));

  turns.onChange(state => {
    // Another tab has updated the app meanwhile, and this release's files are gone.
    const isOutdated = release?.state === 'redundant';
    if (state === 'running' && isOutdated) {
      location.reload();
    } else {
      // At once, so that the screens are gone before their services stop.
      flushSync(() => root.render(pageFor(state)));
    }
  });
}

import {
  useDeferredValue,
  useState,
  type ComponentProps,
  type ReactNode,
} from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { chooseLocale, createI18n, LANGUAGE_SETTING } from '../i18n';
import { LanguageProvider } from '../i18n/language';
import type { Device } from '../services/device/device.types';
import type { Services } from '../services/services.types';
import { CrashScreen } from './CrashScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProviders, type Runtime } from './providers/RuntimeProviders';
import { ToastProvider } from './providers/ToastProvider';
import { Splash } from './Splash';
import { createStore } from './store';

interface AppProps {
  device: Device;
  /** The entry point owns the services, because a phone shares them with its background sync. */
  startServices(): Promise<Services>;
  /** Drawn below the screens, inside the providers. */
  children?: ReactNode;
}

/** Not a Suspense fallback, which React keeps up for at least 300 ms. */
function OnceStarted(props: ComponentProps<typeof RuntimeProviders>) {
  const hasStarted = useDeferredValue(true, false);
  return hasStarted ? <RuntimeProviders {...props} /> : <Splash />;
}

export function App({ device, startServices, children }: AppProps) {
  const [i18n] = useState(() =>
    createI18n(chooseLocale(device.languages, null)),
  );
  const [runtime, setRuntime] = useState(start);

  async function start(): Promise<Runtime> {
    const [services, language] = await Promise.all([
      startServices(),
      device.settings.getItem(LANGUAGE_SETTING),
    ]);
    await i18n.changeLanguage(chooseLocale(device.languages, language));
    return { services, store: createStore(services) };
  }

  return (
    <LanguageProvider i18n={i18n}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <CrashScreen onRetry={() => setRuntime(runtime.catch(start))}>
          <OnceStarted runtime={runtime}>
            <ToastProvider>
              <RootNavigator />
            </ToastProvider>
            {children}
          </OnceStarted>
        </CrashScreen>
      </SafeAreaProvider>
    </LanguageProvider>
  );
}

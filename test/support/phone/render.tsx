/** Require this after `bootPhone`, so that it shares that phone's React. */
import { Suspense } from 'react';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native/pure';
import { RuntimeProviders } from '../../../src/app/providers/RuntimeProviders';
import { createStore } from '../../../src/app/store';
import { createI18n } from '../../../src/i18n';
import { LanguageProvider } from '../../../src/i18n/language';
import { createServices } from '../../../src/services/createServices';

export * from '@testing-library/react-native/pure';

export const findButton = (name: string | RegExp) =>
  screen.findByRole(
    'button',
    { name, disabled: false, busy: false },
    { timeout: 15_000 },
  );

export async function press(...names: string[]) {
  for (const name of names) {
    await fireEventAsync.press(await findButton(name));
  }
}

export async function renderView(device, name: string, props: object) {
  const View = device.views[name];
  const services = await createServices(device);
  const runtime = Promise.resolve({ services, store: createStore(services) });
  await renderAsync(
    <LanguageProvider i18n={createI18n('en-GB')}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <Suspense>
          <RuntimeProviders runtime={runtime}>
            <View {...props} />
          </RuntimeProviders>
        </Suspense>
      </SafeAreaProvider>
    </LanguageProvider>,
    // A web view takes commands only when it has a ref.
    { createNodeMock: ({ type }) => (type === 'RNCWebView' ? {} : null) },
  );
}

import { chromium } from 'playwright-core';
import { launchOptions } from '../../browser/chromium';

/** Chromium in place of the native web view. Start it before the phone boots. */
export async function startWebView(viewport) {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport });

  // The only command that the pad sends is injectJavaScript.
  const scriptsSent = [];
  jest.doMock('react-native/Libraries/ReactNative/RendererProxy', () => ({
    ...jest.requireActual('react-native/Libraries/ReactNative/RendererProxy'),
    dispatchCommand: (_view, _name, [script]) =>
      scriptsSent.push(page.evaluate(script)),
  }));

  return {
    page,
    stop: () => Promise.all(scriptsSent).finally(() => browser.close()),

    /** Takes the props of a rendered RNCWebView. */
    async load({ newSource, onMessage }) {
      await page.exposeFunction('postToApp', data =>
        onMessage({ nativeEvent: { data } }),
      );
      await page.evaluate('ReactNativeWebView = { postMessage: postToApp }');
      await page.setContent(newSource.html);
    },
  };
}

import { lazy, Suspense, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsDesk } from '../../hooks/useIsDesk';
import { Dialog } from './Dialog';
import type { SheetProps } from './PhoneSheet';

// Its animation libraries are large, and the app starts without them.
const PhoneSheet = lazy(() => import('./PhoneSheet'));

/** Open for as long as it is rendered: within a thumb's reach on a phone, a dialog on a desk. */
export function Sheet(props: SheetProps) {
  const { t } = useTranslation();
  // A deferred render waits for the code without a fallback, which React would hold for 300 ms.
  const isDue = useDeferredValue(true, false);
  return useIsDesk() ? (
    <Dialog {...props} closeLabel={t('common.close')} />
  ) : (
    <Suspense>{isDue && <PhoneSheet {...props} />}</Suspense>
  );
}

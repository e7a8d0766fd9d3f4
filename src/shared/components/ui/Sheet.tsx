import { lazy, Suspense, useEffect } from 'react';
import { SECOND } from '../../../../domain/time';
import { useTranslation } from '../../../i18n/language';
import { useIsDesk } from '../../hooks/useIsDesk';
import { useDevice } from '../../hooks/useServices';
import { Deferred } from '../layout/Deferred';
import { Dialog } from './Dialog';
import type { SheetProps } from './PhoneSheet';

// Its animation libraries are large, and the app starts without them.
const loadPhoneSheet = () => import('./PhoneSheet');
const PhoneSheet = lazy(loadPhoneSheet);

/** Loads them once the first screen has settled, so that the first sheet need not wait. */
export function useSheetPreload(): void {
  const { clock } = useDevice();
  const isDesk = useIsDesk();
  useEffect(() => {
    if (!isDesk) {
      // After a failure, the first sheet tries again.
      return clock.after(SECOND, () => loadPhoneSheet().catch(() => {}));
    }
  }, [clock, isDesk]);
}

/** Open for as long as it is rendered: within a thumb's reach on a phone, a dialog on a desk. */
export function Sheet(props: SheetProps) {
  const { t } = useTranslation();
  // A deferred render waits for the code without a fallback, which React would hold for 300 ms.
  return useIsDesk() ? (
    <Dialog {...props} closeLabel={t('common.close')} />
  ) : (
    <Suspense>
      <Deferred>
        <PhoneSheet {...props} />
      </Deferred>
    </Suspense>
  );
}

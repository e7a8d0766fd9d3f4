import { useCallback, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useDevice } from '../../../shared/hooks';

/** Read again whenever the screen or the app comes back into view. */
export function useFreeStorage(): number | undefined {
  const { files, lifecycle } = useDevice();
  const [freeBytes, setFreeBytes] = useState<number>();

  useFocusEffect(
    useCallback(() => {
      const measure = () => {
        void files.freeBytes().then(setFreeBytes);
      };
      measure();
      return lifecycle.onForeground(measure);
    }, [files, lifecycle]),
  );

  return freeBytes;
}

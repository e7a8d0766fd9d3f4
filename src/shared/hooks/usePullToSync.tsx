import { RefreshControl as NativeRefreshControl } from 'react-native';
import { Palette } from '../../theme';
import { useAction } from './useAction';
import { useAccount, useDevice } from './useServices';

/** A list's `refreshControl`: pulling it down runs a sync. */
export function usePullToSync() {
  const { RefreshControl = NativeRefreshControl } = useDevice().views;
  const { sync } = useAccount();
  const { run, isBusy } = useAction(() => sync.run());
  return (
    <RefreshControl
      colors={[Palette.brand]}
      refreshing={isBusy}
      onRefresh={run}
    />
  );
}

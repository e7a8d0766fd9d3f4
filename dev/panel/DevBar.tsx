import { useContext, useState, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ROLES } from '../../domain/user';
import { Banner } from '../../src/shared/components';
import { AccountContext, useAction, useServices } from '../../src/shared/hooks';
import { Palette } from '../../src/theme';
import { ACCOUNTS, type SampleAccount } from '../sample/accounts';
import type { Switchboard } from '../standIns/switchboard';
import { BarButton } from './BarButton';
import { DevDialog } from './DevDialog';

const FIRST_OF_EACH_ROLE = ROLES.flatMap(
  role => ACCOUNTS.find(account => account.role === role) ?? [],
);

interface DevBarProps {
  switchboard: Switchboard;
  serverAddress: string;
}

/** A strip of its own under the app, so that it covers nothing. */
export function DevBar({ switchboard, serverAddress }: DevBarProps) {
  const { session } = useServices();
  const isSignedIn = Boolean(useContext(AccountContext));
  const { bottom } = useSafeAreaInsets();
  const switches = useSyncExternalStore(switchboard.subscribe, switchboard.get);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const signIn = useAction((account: SampleAccount) => {
    const { organisation, login, password } = account;
    setIsDialogOpen(false);
    return session.signIn({ serverAddress, organisation, login, password });
  });

  return (
    <View
      role="complementary"
      aria-label="Development"
      style={[styles.bar, { paddingBottom: bottom }]}
    >
      <Banner tone="danger" message={signIn.error} />
      <View style={styles.buttons}>
        {!isSignedIn &&
          FIRST_OF_EACH_ROLE.map(account => (
            <BarButton
              key={account.role}
              label={`Demo ${account.role}`}
              onPress={() => signIn.run(account)}
            />
          ))}
        {(isSignedIn || switches.airplaneMode) && (
          <BarButton
            label="Airplane mode"
            isOn={Boolean(switches.airplaneMode)}
            onPress={() =>
              switchboard.turn('airplaneMode', !switches.airplaneMode)
            }
          />
        )}
        <BarButton label="Dev tools" onPress={() => setIsDialogOpen(true)} />
      </View>
      {isDialogOpen && (
        <DevDialog
          switches={switches}
          onSwitch={switchboard.turn}
          onSignIn={isSignedIn ? undefined : signIn.run}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: Palette.ink },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

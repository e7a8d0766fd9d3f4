import { Button, Dialog, Text, Toggle } from '../../src/shared/components';
import { ACCOUNTS, type SampleAccount } from '../sample/accounts';
import type { Switchboard, SwitchName } from '../standIns/switchboard';

const LABELS: [SwitchName, string][] = [
  ['sampleCamera', 'Sample camera'],
  ['slowUploads', 'Slow uploads'],
  ['failingUploads', 'Uploads fail halfway'],
  ['timedEvents', 'Task events on a timer'],
];

interface DevDialogProps {
  switches: ReturnType<Switchboard['get']>;
  onSwitch: Switchboard['turn'];
  /** Absent while someone is signed in. */
  onSignIn?(account: SampleAccount): void;
  onClose(): void;
}

export function DevDialog({
  switches,
  onSwitch,
  onSignIn,
  onClose,
}: DevDialogProps) {
  return (
    <Dialog title="Dev tools" onClose={onClose} closeLabel="Close">
      {onSignIn && (
        <>
          <Text variant="label" level={3}>
            Sample logins
          </Text>
          {ACCOUNTS.map(account => (
            <Button
              key={account.login}
              kind="outline"
              label={`${account.displayName} · ${account.role} in ${account.organisation}`}
              onPress={() => onSignIn(account)}
            />
          ))}
        </>
      )}
      <Text variant="label" level={3}>
        Stand-ins
      </Text>
      {LABELS.map(([name, label]) => (
        <Toggle
          key={name}
          label={label}
          isChecked={Boolean(switches[name])}
          onChange={isOn => onSwitch(name, isOn)}
        />
      ))}
    </Dialog>
  );
}

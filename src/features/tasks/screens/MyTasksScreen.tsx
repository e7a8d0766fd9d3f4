import { useState } from 'react';
import { AttemptSheet, type AttemptedDoor } from '../../attempts';
import { DoorList } from '../components/list/DoorList';

export function MyTasksScreen() {
  const [door, setDoor] = useState<AttemptedDoor>();
  const closeSheet = () => setDoor(undefined);
  return (
    <>
      <DoorList onOtherResult={setDoor} />
      {door && (
        <AttemptSheet
          door={door}
          onClose={closeSheet}
          onRecorded={closeSheet}
        />
      )}
    </>
  );
}

import { useState } from 'react';
import { ATTEMPT_RESULTS } from '../../../../domain/attempt';
import { LIMITS } from '../../../../domain/limits';
import { useTranslation } from '../../../i18n/language';
import {
  Banner,
  Button,
  SelectField,
  Sheet,
  TextField,
} from '../../../shared/components';
import { useAttemptSheet } from '../hooks/useAttemptSheet';
import type { AttemptedDoor } from '../hooks/useAttempts';
import { ResultButton } from './ResultButton';

interface AttemptSheetProps {
  door: AttemptedDoor;
  onClose(): void;
  onRecorded(): void;
}

/** Why a knock led to no visit. One tap on a result records it. */
export function AttemptSheet({ door, onClose, onRecorded }: AttemptSheetProps) {
  const { t } = useTranslation();
  const { note, setNote, time, setTime, listTimes, record } = useAttemptSheet(
    door,
    onRecorded,
  );
  const [hasDetails, setHasDetails] = useState(false);

  return (
    <Sheet title={door.place} onClose={onClose}>
      {hasDetails ? (
        <>
          <TextField
            label={t('attempts.note')}
            value={note}
            maxLength={LIMITS.noteLength}
            enterKeyHint="done"
            onChangeText={setNote}
          />
          <SelectField
            label={t('attempts.comeBack')}
            hint={t('attempts.thenChoose')}
            options={listTimes()}
            value={time}
            onChange={setTime}
          />
        </>
      ) : (
        <Button
          kind="plain"
          icon="clock-edit-outline"
          label={t('attempts.addDetails')}
          onPress={() => setHasDetails(true)}
        />
      )}
      <Banner tone="danger" message={record.error} />
      {ATTEMPT_RESULTS.map(result => (
        <ResultButton
          key={result}
          result={result}
          onPress={() => record.run(result)}
        />
      ))}
    </Sheet>
  );
}

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import type { ConsentText } from '../../../../../domain/campaign';
import { toInstant } from '../../../../../domain/time';
import { useTranslation } from '../../../../i18n/language';
import {
  Button,
  Field,
  Sheet,
  Text,
  Toggle,
} from '../../../../shared/components';
import { useDevice } from '../../../../shared/hooks';
import { Space } from '../../../../theme';
import { useDraftValue, useEditDraft } from '../../hooks/useDraft';

/** About as much as leaves the rest of the step in view on a phone. */
const LONGEST_IN_PLACE = 300;
const EXCERPT_LENGTH = 160;

interface ConsentToggleProps {
  wording: ConsentText;
  number: number;
}

export function ConsentToggle({ wording, number }: ConsentToggleProps) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const edit = useEditDraft();
  const consents = useDraftValue('consents');
  const [isReading, setIsReading] = useState(false);
  const { id, text, mandatory } = wording;
  const own = consents.find(({ consentTextId }) => consentTextId === id);
  const isAccepted = own?.accepted ?? false;
  const isLong = text.length > LONGEST_IN_PLACE;
  const title = t('visits.consent.numbered', { number });

  function handleChange(accepted: boolean) {
    const at = toInstant(clock.now());
    setIsReading(false);
    edit({
      consents: consents.map(consent =>
        consent === own ? { ...consent, accepted, at } : consent,
      ),
    });
  }

  return (
    <Field label={title} isRequired={mandatory}>
      <Toggle
        label={
          isLong
            ? `${text.slice(0, EXCERPT_LENGTH).replace(/\s+\S*$/, '')}…`
            : text
        }
        isChecked={isAccepted}
        style={styles.toggle}
        onChange={handleChange}
      />
      {isLong && (
        <Button
          kind="plain"
          icon="text-box-outline"
          label={t('visits.consent.read')}
          spokenLabel={`${t('visits.consent.read')}: ${title}`}
          onPress={() => setIsReading(true)}
        />
      )}
      {isReading && (
        <Sheet title={title} onClose={() => setIsReading(false)}>
          <Text selectable>{text}</Text>
          {!isAccepted && (
            <Button
              isMain
              label={t('visits.consent.agree')}
              onPress={() => handleChange(true)}
            />
          )}
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  toggle: { alignItems: 'flex-start', paddingVertical: Space.md },
});

import type { Submission } from '../../../../../domain/visit';
import { useTranslation } from '../../../../i18n/language';
import { Chip, Row, Text } from '../../../../shared/components';
import type { Compared } from './content.types';

interface ChangeMarkProps extends Compared {
  read(visit: Submission): string | undefined;
  /** What is read is in words, so the earlier value can be shown. */
  isWorded?: boolean;
}

export function ChangeMark({
  visit,
  previous,
  read,
  isWorded,
}: ChangeMarkProps) {
  const { t } = useTranslation();
  const before = previous && read(previous);
  if (!previous || before === read(visit)) {
    return null;
  }
  return (
    <Row>
      <Chip tone="info" icon="pencil" label={t('visits.content.changed')} />
      {isWorded && (
        <Text variant="detail" isQuiet>
          {t('visits.content.before', {
            value: before ?? t('visits.content.empty'),
          })}
        </Text>
      )}
    </Row>
  );
}

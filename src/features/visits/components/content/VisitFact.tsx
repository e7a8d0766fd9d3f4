import type { Submission } from '../../../../../domain/visit';
import { useTranslation } from '../../../../i18n/language';
import { Fact, Text } from '../../../../shared/components';
import { ChangeMark } from './ChangeMark';
import type { Compared } from './content.types';

interface VisitFactProps extends Compared {
  label: string;
  /** Says that there is no value, where another fact would be left out. */
  isAlwaysShown?: boolean;
  read(visit: Submission): string | undefined;
}

export function VisitFact({
  label,
  isAlwaysShown,
  visit,
  previous,
  read,
}: VisitFactProps) {
  const { t } = useTranslation();
  const value = read(visit);
  if (!value && !isAlwaysShown && !(previous && read(previous))) {
    return null;
  }
  return (
    <Fact label={label}>
      <Text selectable isQuiet={!value}>
        {value ||
          t(visit.erasedAt ? 'privacy.erased.answer' : 'visits.content.empty')}
      </Text>
      <ChangeMark isWorded visit={visit} previous={previous} read={read} />
    </Fact>
  );
}

import { useState } from 'react';
import { useTranslation } from '../../../i18n/language';
import type { RowProblem } from '../../../services/import/import.types';
import { Button, Row, Section, Text } from '../../../shared/components';
import { describeRowFault } from '../faultText.utils';

const FIRST_SHOWN = 25;

interface ProblemListProps {
  problems: RowProblem[];
  onSave(): void;
}

export function ProblemList({ problems, onSave }: ProblemListProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <Section title={t('importing.problems', { count: problems.length })}>
      <Row isSpread>
        <Text isQuiet>
          {t('importing.problemsHint', { count: problems.length })}
        </Text>
        <Button
          kind="outline"
          icon="download"
          label={t('importing.saveProblems')}
          onPress={onSave}
        />
      </Row>
      {problems.slice(0, shown).map(problem => (
        <Text key={problem.line}>
          <Text variant="strong">
            {t('importing.line', { line: problem.line })}
          </Text>{' '}
          {describeRowFault(problem, t)}
        </Text>
      ))}
      {problems.length > shown && (
        <Button
          kind="plain"
          label={t('common.showMore')}
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Section>
  );
}

import { memo, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../../i18n/language';
import { Text } from '../../../../shared/components';
import { Space } from '../../../../theme';
import { useDraftValue } from '../../hooks/useDraft';
import { TurnsContext } from '../../turns';
import { AttachButtons } from './AttachButtons';
import { AttachmentRow } from './AttachmentRow';

const SteadyRow = memo(AttachmentRow);

interface AttachmentListProps {
  /** Without one, the list holds the files that answer no question. */
  questionId?: string;
}

export function AttachmentList({ questionId }: AttachmentListProps) {
  const { t } = useTranslation();
  const inTurn = useContext(TurnsContext);
  const items = useDraftValue('attachments').filter(
    item => item.questionId === questionId,
  );
  if (!inTurn) {
    return <Text isQuiet>{t('visits.media.inPreview')}</Text>;
  }
  return (
    <View style={styles.list}>
      <AttachButtons inTurn={inTurn} questionId={questionId} />
      {/* The newest first, so that it appears beside the button that added it. */}
      {items
        .map((item, index) => (
          <SteadyRow key={item.id} item={item} number={index + 1} />
        ))
        .reverse()}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: Space.md },
});

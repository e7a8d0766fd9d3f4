import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Instant } from '../../../../../domain/time';
import { useTranslation } from '../../../../i18n/language';
import {
  IconTile,
  Row,
  Text,
  type IconName,
} from '../../../../shared/components';
import { Space } from '../../../../theme';

interface LogEntryProps {
  icon: IconName;
  title: string;
  who: string;
  at: Instant;
  remarks: (string | null | undefined)[];
  /** A button. */
  children?: ReactNode;
}

/** What was done, by whom and when. */
export function LogEntry({
  icon,
  title,
  who,
  at,
  remarks,
  children,
}: LogEntryProps) {
  const { format } = useTranslation();
  const remark = remarks.filter(Boolean).join('\n');
  return (
    <View style={styles.entry}>
      <IconTile icon={icon} tone="neutral" size={36} />
      <Row style={styles.content}>
        <View style={styles.words}>
          <Text variant="label">{title}</Text>
          <Text
            variant="detail"
            isQuiet
          >{`${who} · ${format.moment(at)}`}</Text>
          {remark ? <Text variant="detail">{remark}</Text> : null}
        </View>
        {children}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: Space.md },
  content: { flex: 1, alignItems: 'flex-start', gap: 0 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 150 },
});

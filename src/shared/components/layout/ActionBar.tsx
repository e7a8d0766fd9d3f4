import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsDesk } from '../../hooks/useIsDesk';
import { Row } from './Row';

interface ActionBarProps {
  children: ReactNode;
}

/** A footer's buttons: the whole width of a phone, and at the right on a desk. */
export function ActionBar({ children }: ActionBarProps) {
  const isDesk = useIsDesk();
  return (
    <Row style={styles.bar}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={isDesk ? styles.onDesk : styles.onPhone}>{child}</View>
          ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { justifyContent: 'flex-end' },
  onDesk: { minWidth: 160 },
  onPhone: { flexGrow: 1, maxWidth: '100%' },
});

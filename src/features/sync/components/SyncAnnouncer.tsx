import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../i18n/language';
import { Text } from '../../../shared/components';
import { useTaskNotices } from '../hooks/useTaskNotices';
import { selectSettledState } from '../sync.slice';

/** Works for sync under every screen: opens tapped notifications, and tells screen readers its state. */
export function SyncAnnouncer() {
  useTaskNotices();
  const { t } = useTranslation();
  const settled = useSelector(selectSettledState);
  const [state, setState] = useState(settled);
  if (settled && settled !== state) {
    setState(settled);
  }
  const message = state && t(`sync.announce.${state}`);

  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return (
    <Text role="status" style={styles.unseen}>
      {message}
    </Text>
  );
}

const styles = StyleSheet.create({
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0,
  },
});

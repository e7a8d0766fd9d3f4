import { memo, useDeferredValue } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from '../../../i18n/language';
import {
  BACKLOG_PAGE,
  listBacklog,
} from '../../../services/database/queries/backlog.queries';
import type { SyncStatus } from '../../../services/services.types';
import { Icon, Text } from '../../../shared/components';
import { useReadAhead } from '../../../shared/hooks';
import { Corner, Palette, Size, Space } from '../../../theme';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { selectSyncStatus } from '../sync.slice';

function BadgeView({ status }: { status: SyncStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, pending, failed, state } = useSyncSummary(status);
  const readAhead = useReadAhead();

  async function handlePress() {
    await readAhead(listBacklog, BACKLOG_PAGE);
    navigation.navigate('SyncStatus');
  }

  return (
    <Pressable
      role="button"
      aria-label={`${t('sync.title')}: ${[pending, failed, state].filter(Boolean).join(', ')}`}
      onPress={handlePress}
      style={({ pressed }) => [styles.badge, pressed && styles.pressed]}
    >
      <Icon name={icon} colour={failed ? Palette.brandText : Palette.ink} />
      <View style={styles.words}>
        <Text variant="caption">
          {pending}
          {failed && (
            <Text
              variant="caption"
              colour={Palette.brandText}
            >{` · ${failed}`}</Text>
          )}
        </Text>
        <Text variant="caption" isQuiet>
          {state}
        </Text>
      </View>
    </Pressable>
  );
}

const Badge = memo(BadgeView);

/** A save changes the status several times, and its own result is drawn first. */
export function SyncBadge() {
  return <Badge status={useDeferredValue(useSelector(selectSyncStatus))} />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
    paddingHorizontal: Space.sm,
    paddingVertical: Space.xs,
    borderRadius: Corner.card,
    backgroundColor: Palette.card,
  },
  pressed: { backgroundColor: Palette.line },
  words: { flexShrink: 1 },
});

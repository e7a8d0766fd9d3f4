import { StyleSheet, View } from 'react-native';
import type { AuditAction } from '../../../../domain/audit';
import { useTranslation } from '../../../i18n/language';
import {
  Button,
  Card,
  IconTile,
  Loaded,
  Row,
  ScrollScreen,
  Text,
  type IconName,
} from '../../../shared/components';
import { Space } from '../../../theme';
import { useAuditTrail } from '../hooks/useAuditTrail';

const ICONS: Record<AuditAction, IconName> = {
  user_added: 'account-plus-outline',
  user_deactivated: 'account-off-outline',
  user_reactivated: 'account-check-outline',
  code_issued: 'lock-reset',
  password_set: 'lock-outline',
  password_changed: 'lock-outline',
  devices_lost: 'cellphone-remove',
  key_created: 'key-outline',
  key_revoked: 'key-remove',
  visits_exported: 'download',
  campaign_exported: 'download',
  customer_exported: 'download',
  consent_withdrawn: 'undo-variant',
  customer_erased: 'eraser',
};

export function AuditTrailScreen() {
  const { t } = useTranslation();
  const { page, describe, showNewer, showOlder } = useAuditTrail();

  return (
    <ScrollScreen
      title={t('agents.audit.title')}
      subtitle={t('agents.audit.subtitle')}
      pageKey={String(showNewer && page.data?.entries[0]?.id)}
    >
      <Loaded query={page.error ? { ...page, data: undefined } : page}>
        {({ entries }) => (
          <>
            <Card role="list">
              {entries.map(entry => {
                const { what, whoAndWhen } = describe(entry);
                return (
                  <View
                    key={entry.id}
                    accessible
                    role="listitem"
                    style={styles.entry}
                  >
                    <IconTile
                      icon={ICONS[entry.action]}
                      tone="neutral"
                      size={36}
                    />
                    <View style={styles.words}>
                      <Text>{what}</Text>
                      <Text variant="detail" isQuiet>
                        {whoAndWhen}
                      </Text>
                    </View>
                  </View>
                );
              })}
            </Card>
            <Row>
              {showNewer && (
                <Button
                  kind="outline"
                  label={t('agents.audit.newer')}
                  onPress={showNewer}
                />
              )}
              {showOlder && (
                <Button
                  kind="outline"
                  label={t('agents.audit.older')}
                  onPress={showOlder}
                />
              )}
            </Row>
          </>
        )}
      </Loaded>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', alignItems: 'center', gap: Space.md },
  words: { flex: 1 },
});

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Loaded,
  Row,
  ScrollScreen,
  Text,
} from '../../../shared/components';
import { useAuditTrail } from '../hooks/useAuditTrail';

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
                  <View key={entry.id} accessible role="listitem">
                    <Text>{what}</Text>
                    <Text variant="detail" isQuiet>
                      {whoAndWhen}
                    </Text>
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

import { View } from 'react-native';
import { doorLine, townLine } from '../../../../../domain/address';
import { useTranslation } from '../../../../i18n/language';
import { Banner, Fact, Section, Text } from '../../../../shared/components';
import { LocationField } from './LocationField';
import type { StepProps } from './step.types';

export function ArrivalStep({ setting }: StepProps) {
  const { t } = useTranslation();
  const { task, address, customer, campaign } = setting;
  return (
    <>
      {task.returnComment ? (
        <Banner
          tone="warning"
          title={t('visits.arrival.returned')}
          message={task.returnComment}
        />
      ) : null}
      <Section title={t('visits.arrival.question')}>
        <View>
          <Text variant="display">{doorLine(address)}</Text>
          <Text isQuiet>{townLine(address)}</Text>
        </View>
        <Fact label={t('visits.arrival.customer')}>{customer?.name}</Fact>
        <Fact label={t('visits.arrival.access')}>{address.accessNotes}</Fact>
        <Fact label={campaign.name}>{campaign.offer}</Fact>
        <LocationField />
      </Section>
    </>
  );
}

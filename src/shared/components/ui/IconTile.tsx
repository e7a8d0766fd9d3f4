import { StyleSheet, View } from 'react-native';
import type { CampaignType } from '../../../../domain/campaign';
import { Corner, Tones, type Tone } from '../../../theme';
import { Icon, type IconName } from './Icon';

export const CAMPAIGN_ICONS: Record<CampaignType, IconName> = {
  Survey: 'clipboard-text-outline',
  Canvass: 'door',
};

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'brand', size = 44 }: IconTileProps) {
  const { ink, ground } = Tones[tone];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: ground },
      ]}
    >
      <Icon name={icon} size={size * 0.55} colour={ink} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Corner.card,
  },
});

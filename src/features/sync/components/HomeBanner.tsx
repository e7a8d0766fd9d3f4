import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { dequal } from 'dequal';
import { useTranslation } from '../../../i18n/language';
import { IconButton, Row, Text } from '../../../shared/components';
import { useAccount, useIsDesk } from '../../../shared/hooks';
import { Corner, Palette, Size, Space } from '../../../theme';
import { SyncBadge } from './SyncBadge';
import { SyncWarnings } from './SyncWarnings';

interface HomeBannerProps {
  title: string;
  counts: { label: string; value: number | undefined }[];
}

function HomeBannerView({ title, counts }: HomeBannerProps) {
  const { t, format } = useTranslation();
  const navigation = useNavigation();
  const { user } = useAccount();
  const isDesk = useIsDesk();

  const tiles = (
    <Row style={[styles.counts, isDesk && styles.inline]}>
      {counts.map(({ label, value }) => (
        <View key={label} accessible style={styles.count}>
          <Text variant="title" colour={Palette.onDark}>
            {value === undefined ? '–' : format.number(value)}
          </Text>
          <Text variant="caption" colour={Palette.onDark}>
            {label}
          </Text>
        </View>
      ))}
    </Row>
  );

  return (
    <>
      <View style={styles.banner}>
        <View style={[styles.column, styles.content]}>
          <View style={styles.top}>
            <Row isSpread style={styles.heading}>
              <View style={styles.words}>
                <Text variant="title" level={1} colour={Palette.onDark}>
                  {title}
                </Text>
                <Text
                  variant="detail"
                  colour={Palette.onDark}
                  numberOfLines={1}
                >
                  {t('common.greeting', {
                    name: user.displayName.split(' ')[0],
                  })}
                </Text>
              </View>
              {isDesk && tiles}
              <SyncBadge />
            </Row>
            <IconButton
              icon="account-circle-outline"
              label={t('sync.account')}
              colour={Palette.onDark}
              onPress={() => navigation.navigate('Account')}
            />
          </View>
          {!isDesk && tiles}
        </View>
      </View>
      <SyncWarnings style={styles.warning} />
    </>
  );
}

/** Opens every tab: the greeting, its counts, the sync badge and whatever needs attention. */
export const HomeBanner = memo(HomeBannerView, dequal);

const column = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: Size.list,
  paddingHorizontal: Space.lg,
} as const;

const styles = StyleSheet.create({
  banner: { backgroundColor: Palette.banner },
  column,
  content: { gap: Space.md, paddingVertical: Space.md },
  top: { flexDirection: 'row', marginRight: -Space.md },
  heading: { flex: 1 },
  words: { maxWidth: '100%' },
  counts: { alignItems: 'stretch' },
  inline: { flexGrow: 1, maxWidth: Size.dialog, marginLeft: 'auto' },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    minWidth: 56,
    maxWidth: '100%',
    paddingHorizontal: Space.xs,
    paddingVertical: 6,
    borderRadius: Corner.card,
    backgroundColor: Palette.bannerTile,
  },
  warning: { ...column, marginTop: Space.md },
});

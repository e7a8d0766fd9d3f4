import { memo, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { doorLine, townLine } from '../../../../domain/address';
import { useTranslation } from '../../../i18n/language';
import type { VisitDetail } from '../../../services/database/queries/review.queries';
import { IconButton, Row, Text } from '../../../shared/components';
import { useDevice } from '../../../shared/hooks';
import { Palette, Space } from '../../../theme';
import { useVerdict } from '../hooks/useVerdict';
import { Shortcuts } from './Shortcuts';
import { VerdictBar } from './VerdictBar';
import { VisitReport } from './VisitReport';

const DOUBLE_CLICK_MS = 500;

/** The pane is drawn again at every letter typed in the search. */
const Report = memo(VisitReport);

interface VisitPaneProps {
  detail: VisitDetail;
  /** Counted from 1, and 0 once the visit has left the list. */
  position: number;
  total: number;
  onStep(by: number): void;
  onDecided(): void;
}

export function VisitPane({
  detail,
  position,
  total,
  onStep,
  onDecided,
}: VisitPaneProps) {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const [isResting, setIsResting] = useState(false);
  const verdict = useVerdict(detail, () => {
    setIsResting(true);
    onDecided();
  });

  // The next visit appears under the pointer, where a double click would accept it unseen.
  useEffect(() => {
    if (isResting) {
      return clock.after(DOUBLE_CLICK_MS, () => setIsResting(false));
    }
  }, [clock, isResting]);

  const moves = [
    { key: 'j', label: t('common.next'), run: () => onStep(1) },
    { key: 'k', label: t('review.previous'), run: () => onStep(-1) },
  ];
  const decisions = [
    { key: 'a', label: t('review.accept'), run: verdict.accept },
    { key: 'r', label: verdict.rejectLabel, run: verdict.reject },
  ];

  return (
    <>
      <View style={styles.head}>
        <View style={styles.words}>
          <Text variant="title" level={2} numberOfLines={2} aria-live="polite">
            {doorLine(detail.address)}
          </Text>
          <Text variant="detail" isQuiet numberOfLines={1}>
            {townLine(detail.address)}
          </Text>
        </View>
        {position > 0 && (
          <Text variant="label" isQuiet>
            {t('review.position', { position, total })}
          </Text>
        )}
        <IconButton
          icon="chevron-up"
          label={t('review.previousVisit')}
          isDisabled={position <= 1}
          onPress={() => onStep(-1)}
        />
        <IconButton
          icon="chevron-down"
          label={t('review.nextVisit')}
          isDisabled={position === total}
          onPress={() => onStep(1)}
        />
      </View>
      <ScrollView
        key={detail.id}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        contentContainerStyle={styles.report}
      >
        <Report detail={detail} />
      </ScrollView>
      <Row style={styles.foot}>
        <Shortcuts
          shortcuts={verdict.isDue ? [...moves, ...decisions] : moves}
        />
        {verdict.isDue && (
          <VerdictBar verdict={verdict} isResting={isResting} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.xs,
    padding: Space.sm,
    paddingLeft: Space.lg,
  },
  words: { flex: 1 },
  scroller: {
    backgroundColor: Palette.page,
    borderColor: Palette.line,
    borderTopWidth: 1,
    borderBottomWidth: 1,
  },
  report: { gap: Space.lg, padding: Space.lg },
  foot: {
    justifyContent: 'flex-end',
    paddingHorizontal: Space.lg,
    paddingVertical: Space.sm,
  },
});

import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { VISIT_STEPS } from '../../../../domain/submitConditions';
import { Text } from '../../../shared/components';
import { Corner, Palette, Size, Space } from '../../../theme';
import {
  selectFurthestStep,
  selectProblemsAt,
  selectStep,
} from '../draft.selectors';
import { useDraftSelector, useEditDraft } from '../hooks/useDraft';

export function StepCircles() {
  const { t } = useTranslation();
  const edit = useEditDraft();
  const current = VISIT_STEPS.indexOf(useDraftSelector(selectStep));
  const furthest = VISIT_STEPS.indexOf(useDraftSelector(selectFurthestStep));
  const isDone = useDraftSelector(
    state =>
      VISIT_STEPS.map(
        (step, index) =>
          index < current && selectProblemsAt(state, step).length === 0,
      ),
    shallowEqual,
  );

  const lineInto = (index: number) => [
    styles.line,
    index <= current && styles.walkedLine,
    (index === 0 || index === VISIT_STEPS.length) && styles.noLine,
  ];

  return (
    <View
      role="navigation"
      aria-label={t('visits.allSteps')}
      style={styles.row}
    >
      {VISIT_STEPS.map((step, index) => (
        <Pressable
          key={step}
          role="button"
          aria-label={t('visits.stepName', {
            number: index + 1,
            name: t(`visits.steps.${step}`),
          })}
          {...(index === current && { 'aria-current': 'step' })}
          disabled={index > furthest}
          onPress={() => edit({ step })}
          style={({ pressed }) => [styles.target, pressed && styles.pressed]}
        >
          <View style={lineInto(index)} />
          <View
            style={[
              styles.circle,
              isDone[index] && styles.walked,
              index === current && styles.current,
              index > furthest && styles.closed,
            ]}
          >
            <Text
              variant="label"
              maxFontSizeMultiplier={1.2}
              style={[
                styles.number,
                isDone[index] && styles.walkedNumber,
                index === current && styles.currentNumber,
              ]}
            >
              {index + 1}
            </Text>
          </View>
          <View style={lineInto(index + 1)} />
        </Pressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // From edge to edge, so that eight targets are each wide enough for a thumb.
  row: {
    flexDirection: 'row',
    marginHorizontal: -Space.lg,
    marginVertical: -Space.sm,
  },
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: Size.touch,
  },
  pressed: { opacity: 0.6 },
  line: { flex: 1, height: 2, backgroundColor: Palette.line },
  walkedLine: { backgroundColor: Palette.brand },
  noLine: { backgroundColor: Palette.clear },
  circle: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: Palette.card,
    borderColor: Palette.outline,
    borderRadius: Corner.round,
    borderWidth: 1,
  },
  walked: { backgroundColor: Palette.brandTint, borderColor: Palette.brand },
  current: { backgroundColor: Palette.brand, borderColor: Palette.brand },
  closed: { backgroundColor: Palette.line, borderColor: Palette.line },
  number: { color: Palette.quietInk },
  walkedNumber: { color: Palette.brandText },
  currentNumber: { color: Palette.onDark },
});

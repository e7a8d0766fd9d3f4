import { memo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import {
  VISIT_STEPS,
  type VisitStep,
} from '../../../../domain/submitConditions';
import { useTranslation } from '../../../i18n/language';
import { Text } from '../../../shared/components';
import { Corner, Palette, Size, Space } from '../../../theme';
import {
  selectFurthestStep,
  selectProblemsAt,
  selectStep,
} from '../draft.selectors';
import { useDraftSelector, useEditDraft } from '../hooks/useDraft';

const DIAMETER = 30;

interface StepCircleProps {
  step: VisitStep;
  index: number;
}

function StepCircle({ step, index }: StepCircleProps) {
  const { t } = useTranslation();
  const edit = useEditDraft();
  const { isPassed, isCurrent, isDone, isClosed } = useDraftSelector(state => {
    const current = VISIT_STEPS.indexOf(selectStep(state));
    return {
      isPassed: index < current,
      isCurrent: index === current,
      isDone: index < current && selectProblemsAt(state, step).length === 0,
      isClosed: index > VISIT_STEPS.indexOf(selectFurthestStep(state)),
    };
  }, shallowEqual);

  return (
    <Pressable
      role="button"
      aria-label={t('visits.stepName', {
        number: index + 1,
        name: t(`visits.steps.${step}`),
      })}
      {...(isCurrent && { 'aria-current': 'step' })}
      disabled={isClosed}
      onPress={() => edit({ step })}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View
        style={[
          styles.circle,
          isDone && styles.walked,
          isCurrent && styles.current,
          isClosed && styles.closed,
        ]}
      >
        <Text
          variant="label"
          maxFontSizeMultiplier={1.2}
          style={[
            styles.number,
            isDone && styles.walkedNumber,
            isCurrent && styles.currentNumber,
          ]}
        >
          {index + 1}
        </Text>
      </View>
      {index < VISIT_STEPS.length - 1 && (
        <View style={[styles.line, isPassed && styles.walkedLine]} />
      )}
    </Pressable>
  );
}

function StepCirclesView() {
  const { t } = useTranslation();
  return (
    <View
      role="navigation"
      aria-label={t('visits.allSteps')}
      style={styles.row}
    >
      {VISIT_STEPS.map((step, index) => (
        <StepCircle key={step} step={step} index={index} />
      ))}
    </View>
  );
}

/** Each circle watches the draft for itself, so that a step forward draws two of them again. */
export const StepCircles = memo(StepCirclesView);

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
    justifyContent: 'center',
    minHeight: Size.touch,
  },
  pressed: { opacity: 0.6 },
  // From this circle to the next.
  line: {
    position: 'absolute',
    left: '50%',
    right: '-50%',
    marginHorizontal: DIAMETER / 2,
    height: 2,
    backgroundColor: Palette.line,
  },
  walkedLine: { backgroundColor: Palette.brand },
  circle: {
    width: DIAMETER,
    height: DIAMETER,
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

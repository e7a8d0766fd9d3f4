import { Pressable, StyleSheet, View } from 'react-native';
import { useTranslation } from '../../../../i18n/language';
import { Icon, Section, Text } from '../../../../shared/components';
import { Palette, Size, Space } from '../../../../theme';
import { problemKey, selectProblems } from '../../draft.selectors';
import { goToProblem } from '../../draft.thunks';
import { useDraftDispatch, useDraftSelector } from '../../hooks/useDraft';
import { useProblemWords } from '../../hooks/useProblemWords';
import { DraftContent } from '../content/DraftContent';

export function ReviewStep() {
  const { t } = useTranslation();
  const dispatch = useDraftDispatch();
  const problems = useDraftSelector(selectProblems);
  const problemWords = useProblemWords();

  return (
    <>
      {problems.length > 0 && (
        <Section title={t('visits.stillMissing')}>
          {problems.map(problem => {
            const { label, message } = problemWords(problem);
            return (
              <Pressable
                key={problemKey(problem)}
                role="button"
                onPress={() => dispatch(goToProblem(problem))}
                style={({ pressed }) => [
                  styles.link,
                  pressed && styles.pressed,
                ]}
              >
                <Icon name="alert-circle" colour={Palette.danger} />
                <View style={styles.words}>
                  <Text variant="strong" colour={Palette.danger}>
                    {label}
                  </Text>
                  <Text variant="detail">{message}</Text>
                </View>
                <Icon name="chevron-right" />
              </Pressable>
            );
          })}
        </Section>
      )}
      <DraftContent />
    </>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Space.sm,
    minHeight: Size.touch,
  },
  pressed: { opacity: 0.6 },
  words: { flex: 1 },
});

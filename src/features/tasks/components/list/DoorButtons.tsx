import type { ComponentType } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { doorLine } from '../../../../../domain/address';
import { useTranslation } from '../../../../i18n/language';
import type { OwnTask } from '../../../../services/database/queries/ownTask.queries';
import { Icon, Text, type IconName } from '../../../../shared/components';
import { Palette, Size, Space, type Colour } from '../../../../theme';
import { ATTEMPT_ICONS } from '../../../attempts';
import type { DoorActions } from '../../hooks/useDoorActions';
import { Opener, type OpenerProps } from './Opener';

interface CellProps {
  icon: IconName;
  label?: string;
  spokenLabel: string;
  colour?: Colour;
  isOpener?: boolean;
  onPress(): void | Promise<void>;
}

function Cell({
  icon,
  label,
  spokenLabel,
  colour = Palette.ink,
  isOpener,
  onPress,
}: CellProps) {
  const Control: ComponentType<OpenerProps> = isOpener ? Opener : Pressable;
  return (
    <Control
      role="button"
      aria-label={spokenLabel}
      onPress={onPress}
      style={({ pressed }) => [
        styles.cell,
        Boolean(label) && styles.worded,
        pressed && styles.pressed,
      ]}
    >
      <Icon name={icon} size={20} colour={colour} />
      {label && (
        <Text variant="label" colour={colour}>
          {label}
        </Text>
      )}
    </Control>
  );
}

interface DoorButtonsProps {
  task: OwnTask;
  /** At a row's right end, not along a card's bottom. */
  isBeside?: boolean;
  actions: DoorActions;
}

/** All that can come of a knock, each within one tap of the list. */
export function DoorButtons({ task, isBeside, actions }: DoorButtonsProps) {
  const { t } = useTranslation();
  const place = doorLine(task);
  const door = { taskIds: [task.id], place };
  const noAnswer = t('terms.attemptResult.NoAnswer');
  const go = task.hasDraft ? 'continue' : 'start';
  const at = (result: string) => t('attempts.resultAt', { result, place });
  return (
    <View style={[styles.cells, isBeside ? styles.beside : styles.below]}>
      <Cell
        isOpener
        icon="dots-horizontal"
        spokenLabel={at(t('tasks.otherResult'))}
        onPress={() => actions.onOtherResult(door)}
      />
      <Cell
        icon={ATTEMPT_ICONS.NoAnswer}
        label={noAnswer}
        spokenLabel={at(noAnswer)}
        onPress={() => actions.onRecord({ ...door, result: 'NoAnswer' })}
      />
      <Cell
        isOpener
        icon="play"
        colour={Palette.brandText}
        label={t(`tasks.${go}.short`)}
        spokenLabel={at(t(`tasks.${go}.full`))}
        onPress={() => actions.onStart(task)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The ground shows through the gaps as dividing lines, however the cells wrap.
  cells: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: 1,
    backgroundColor: Palette.line,
  },
  below: { paddingTop: 1 },
  beside: { flexGrow: 1, paddingLeft: 1 },
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Space.xs,
    minWidth: Size.mainAction - 1,
    minHeight: Size.touch,
    paddingHorizontal: Space.sm,
    backgroundColor: Palette.card,
    outlineOffset: -2,
  },
  worded: { flexGrow: 1 },
  pressed: { backgroundColor: Palette.line },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../lib/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** Undefined until the answer has been checked. */
  isRight: boolean | undefined;
  /** Stands beside the verdict. */
  note: string | undefined;
  nextLabel?: string;
  /** Absent until the answer is complete. */
  onCheck?(): void;
  onNext(): void;
}

function Verdict({ isRight, note }: Pick<Props, 'isRight' | 'note'>) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <View
        role="alert"
        style={[styles.verdict, { backgroundColor: isRight ? colors.success : colors.danger }]}
      >
        <Icon name={isRight ? 'checkmark' : 'close'} color={colors.inverse} />
        <Text variant="strong" color={colors.inverse}>
          {t(isRight ? 'common.correct' : 'common.wrong')}
        </Text>
      </View>
      {note ? (
        <Text variant="small" color={colors.muted} style={styles.note}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** The footer of a question: select, check, continue. One button does both, so it keeps the focus. */
export function AnswerBar({ isRight, note, nextLabel, onCheck, onNext }: Props) {
  const { t } = useTranslation();
  const isChecked = isRight !== undefined;
  return (
    <>
      {isChecked && <Verdict isRight={isRight} note={note} />}
      <Button
        variant={isRight ? 'success' : 'filled'}
        label={isChecked ? (nextLabel ?? t('common.continue')) : t('common.check')}
        disabled={!isChecked && !onCheck}
        onPress={isChecked ? onNext : onCheck}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.row,
    rowGap: space.xs,
  },
  verdict: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
  note: { flexShrink: 1 },
});

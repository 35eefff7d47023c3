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

/** The footer of a question: select, check, continue. */
export function AnswerBar({ isRight, note, nextLabel, onCheck, onNext }: Props) {
  const { t } = useTranslation();
  if (isRight === undefined)
    return <Button label={t('common.check')} disabled={!onCheck} onPress={onCheck} />;
  return (
    <>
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
      <Button
        variant={isRight ? 'success' : 'filled'}
        label={nextLabel ?? t('common.continue')}
        onPress={onNext}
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

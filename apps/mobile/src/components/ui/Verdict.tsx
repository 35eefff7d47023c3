import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../lib/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Verdict({ isRight }: { isRight: boolean }) {
  const { t } = useTranslation();
  return (
    <View role="alert" style={[styles.pill, { backgroundColor: isRight ? colors.success : colors.danger }]}>
      <Icon name={isRight ? 'checkmark' : 'close'} color={colors.inverse} />
      <Text variant="strong" color={colors.inverse}>
        {t(isRight ? 'common.correct' : 'common.wrong')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
});

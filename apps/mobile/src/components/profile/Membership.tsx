import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { usePurchases } from '../../hooks/usePurchases';
import { formatDate } from '../../lib/format';
import { colors, space } from '../../lib/theme';
import { useUser } from '../../stores/account';
import { useEntitlement } from '../../stores/entitlement';
import { Beside } from '../ui/Beside';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/Icon';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const EMAIL_SUBJECT = /^email:(.+)/;

export function Membership() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const user = useUser();
  const { isPro, expiresAt } = useEntitlement(({ entitlement }) => entitlement) ?? {};
  const { restore } = usePurchases();
  const email = user?.authSubject.match(EMAIL_SUBJECT)?.[1];
  const proTerm = expiresAt
    ? t('profile.proUntil', { date: formatDate(expiresAt, language) })
    : t('profile.proForGood');

  return (
    <Card>
      <Beside
        leading={<IconTile name="person" tone="indigo" size={48} />}
        trailing={
          isPro ? (
            <Pill tone="amber" icon="diamond" label={t('profile.pro')} />
          ) : (
            <Pill label={t('profile.free')} />
          )
        }
      >
        {user?.displayName ? (
          <Text variant="title" numberOfLines={1}>
            {user.displayName}
          </Text>
        ) : null}
        <Text variant="small" color={colors.muted} numberOfLines={1}>
          {email ?? t('profile.withApple')}
        </Text>
      </Beside>
      <Text variant="small" color={colors.muted}>
        {isPro ? proTerm : t('profile.freeTerms')}
      </Text>
      <View style={styles.actions}>
        {!isPro && (
          <Button
            compact
            label={t('paywall.title')}
            onPress={() => navigation.navigate('Paywall')}
            style={styles.action}
          />
        )}
        <Button
          compact
          variant="outline"
          label={t('paywall.restore')}
          isBusy={restore.isPending}
          onPress={() => restore.mutate()}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, flexShrink: 1 },
});

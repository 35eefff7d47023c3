import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { failureOf } from '../../lib/api';
import { colors, space } from '../../lib/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';

interface EmptyProps {
  icon: IconName;
  title: string;
  hint?: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, title, hint, action }: EmptyProps) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      <Icon name={icon} size={48} color={colors.inputBorder} />
      <Text variant="title" centered>
        {title}
      </Text>
      {hint ? (
        <Text variant="small" color={colors.muted} centered>
          {hint}
        </Text>
      ) : null}
      {action && <Button variant="outline" {...action} style={styles.action} />}
    </ScrollView>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.state}>
      <Spinner size="large" color={colors.primary} />
      <Text variant="small" color={colors.muted}>
        {t('common.loading')}
      </Text>
    </View>
  );
}

export function FailureState({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  const kind = failureOf(error).kind === 'offline' ? 'offline' : 'failed';
  return (
    <EmptyState
      icon={kind === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={t(`common.${kind}.title`)}
      hint={t(`common.${kind}.hint`)}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** A query's data, cached or fresh. Without any, its loading or failure state. */
export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  if (!query.error || query.isFetching) return <LoadingState />;
  return <FailureState error={query.error} onRetry={() => void query.refetch()} />;
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
  action: { marginTop: space.sm },
});

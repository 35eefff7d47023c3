import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../components/ui/StateView';
import { deviceLanguage } from '../i18n/i18n';
import { createQueryClient } from '../lib/queryClient';
import { restoreSession, useAccount } from '../stores/account';
import { usePreference } from '../stores/activity';
import { Navigator } from './Navigator';

const NOBODY = 'signed-out';

function Session({ userId, start }: { userId: string } & Parameters<typeof Navigator>[0]) {
  const [queryClient] = useState(() => createQueryClient(userId));
  const { i18n } = useTranslation();
  const language = usePreference('language');

  useEffect(() => {
    const wanted = language === 'device' ? deviceLanguage() : language;
    if (userId !== NOBODY && wanted !== i18n.language) void i18n.changeLanguage(wanted);
  }, [i18n, language, userId]);

  return (
    <QueryClientProvider client={queryClient}>
      <Navigator start={start} />
    </QueryClientProvider>
  );
}

/** Each learner gets a new navigator and query cache, so that nobody sees what the one before them left. */
export function AccountGate() {
  const { t } = useTranslation();
  const account = useAccount();
  switch (account.status) {
    case 'starting':
      return null;
    case 'unreadable':
      return (
        <EmptyState
          icon="warning-outline"
          title={t('common.unreadable.title')}
          hint={t('common.unreadable.hint')}
          action={{ label: t('common.retry'), onPress: () => void restoreSession() }}
        />
      );
    case 'signedOut':
      return (
        <Session key={NOBODY} userId={NOBODY} start={account.because === 'new' ? 'Onboarding' : 'SignIn'} />
      );
    case 'signedIn':
      return <Session key={account.user.id} userId={account.user.id} start="Tabs" />;
  }
}

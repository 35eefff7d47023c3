import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutSheet } from './SignOutSheet';

export function AccountActions() {
  const { t } = useTranslation();
  const [asking, setAsking] = useState<'signOut' | 'deletion'>();
  const close = () => setAsking(undefined);
  return (
    <Card>
      <ListRow
        icon="log-out-outline"
        tone="grey"
        title={t('profile.signOut.action')}
        onPress={() => setAsking('signOut')}
      />
      <ListRow
        icon="trash-outline"
        tone="red"
        title={t('profile.deletion.action')}
        onPress={() => setAsking('deletion')}
      />
      {asking === 'signOut' && <SignOutSheet onClose={close} />}
      {asking === 'deletion' && <DeleteAccountSheet onClose={close} />}
    </Card>
  );
}

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { failureOf } from '../../lib/api';
import { deleteAccount, useUser } from '../../stores/account';
import { showToast } from '../../stores/toast';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const user = useUser();
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast({ message: t('profile.deletion.done') }),
  });
  const problem = failureOf(deletion.error).kind === 'offline' ? 'offline' : 'failed';

  return (
    <Sheet
      title={t('profile.deletion.question')}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="destructive"
            label={t('profile.deletion.confirm')}
            isBusy={deletion.isPending}
            onPress={() => user && deletion.mutate(user.id)}
          />
          <Button variant="text" label={t('common.cancel')} disabled={deletion.isPending} onPress={onClose} />
        </>
      }
    >
      <Text>{t('profile.deletion.effect')}</Text>
      {deletion.isError && (
        <Banner tone="red" icon="alert-circle-outline" message={t(`profile.deletion.${problem}`)} />
      )}
    </Sheet>
  );
}

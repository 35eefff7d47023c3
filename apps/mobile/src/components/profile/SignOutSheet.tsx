import { useTranslation } from 'react-i18next';
import { signOut } from '../../stores/account';
import { useVocabulary } from '../../stores/vocabulary';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

export function SignOutSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const unsyncedCount = useVocabulary((vocabulary) => vocabulary.unsyncedCount);
  const cannotSave = useVocabulary((vocabulary) => vocabulary.cannotSave);
  const fate = cannotSave ? 'unsaved' : 'unsynced';
  return (
    <Sheet
      title={t('profile.signOut.question')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('profile.signOut.action')} onPress={() => void signOut()} />
          <Button variant="text" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text>{t('profile.signOut.effect')}</Text>
      {unsyncedCount > 0 && (
        <Banner
          tone={cannotSave ? 'red' : 'amber'}
          icon="cloud-offline-outline"
          message={t(`profile.signOut.${fate}`, { count: unsyncedCount })}
        />
      )}
    </Sheet>
  );
}

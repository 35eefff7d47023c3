import { useTranslation } from 'react-i18next';
import { chooseReminder, useReminder } from '../stores/reminder';
import { showToast } from '../stores/toast';

/** Android reports a permission that was never asked for as denied, so only our own record tells the two apart. */
export function useReminderStatus() {
  const { t } = useTranslation();
  const status = useReminder(({ choice, isAllowed }) => {
    if (choice === 'off') return 'off';
    if (isAllowed === undefined) return 'unknown';
    if (isAllowed) return 'on';
    return choice === 'on' ? 'denied' : 'unasked';
  });
  const turn = (choice: 'on' | 'off') =>
    void chooseReminder(choice).catch(() => showToast({ message: t('profile.reminder.failed') }));
  return { status, turn };
}

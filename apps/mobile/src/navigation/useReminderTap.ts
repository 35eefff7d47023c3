import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { acknowledgeReminderTap, useReminder } from '../stores/reminder';

/** Opens the review for a tapped reminder, also one that was tapped before there was a navigator. */
export function useReminderTap(): void {
  const navigation = useNavigation();
  const wasTapped = useReminder((reminder) => reminder.wasTapped);

  useEffect(() => {
    if (!wasTapped) return;
    acknowledgeReminderTap();
    navigation.navigate('Review', undefined, { pop: true });
  }, [navigation, wasTapped]);
}

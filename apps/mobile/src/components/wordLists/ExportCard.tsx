import { localDate } from '@english-podcast/core/calendar';
import type { VocabEntry } from '@english-podcast/core/vocabulary/entry';
import { sortEntries } from '@english-podcast/core/vocabulary/search';
import { writeAnki, writeBackup } from '@english-podcast/core/wordlists/write';
import { useTranslation } from 'react-i18next';
import { colors } from '../../lib/theme';
import { shareFile } from '../../services/files';
import { showToast } from '../../stores/toast';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const EXPORTS = [
  {
    format: 'backup',
    icon: 'grid-outline',
    tone: 'green',
    ending: '.csv',
    mimeType: 'text/csv',
    write: writeBackup,
  },
  {
    format: 'anki',
    icon: 'albums-outline',
    tone: 'blue',
    ending: '-anki.txt',
    mimeType: 'text/plain',
    write: writeAnki,
  },
] as const;

export function ExportCard({ words }: { words: readonly VocabEntry[] }) {
  const { t } = useTranslation();

  function share({ ending, mimeType, write }: (typeof EXPORTS)[number]): void {
    const name = `vocabulary-${localDate(Date.now())}${ending}`;
    shareFile({ name, mimeType, text: write(sortEntries(words, 'alphabet')) }).catch(() =>
      showToast({ message: t('wordLists.export.failed') }),
    );
  }

  return (
    <Card>
      <Text role="heading" variant="title">
        {t('wordLists.export.title')}
      </Text>
      <Text variant="small" color={colors.muted}>
        {words.length > 0
          ? t('wordLists.export.hint', { count: words.length })
          : t('wordLists.export.nothing')}
      </Text>
      {words.length > 0 &&
        EXPORTS.map((option) => (
          <ListRow
            key={option.format}
            icon={option.icon}
            tone={option.tone}
            title={t(`wordLists.export.${option.format}.title`)}
            caption={t(`wordLists.export.${option.format}.hint`)}
            trailing={<Icon name="share-outline" color={colors.primary} />}
            onPress={() => share(option)}
          />
        ))}
    </Card>
  );
}

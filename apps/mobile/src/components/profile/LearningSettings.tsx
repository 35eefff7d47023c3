import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../lib/theme';
import { setPreference, usePreference } from '../../stores/activity';
import { LevelChoices } from '../account/LevelChoices';
import { ListRow } from '../ui/ListRow';
import { Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Section } from './Section';
import { SwitchRow } from './SwitchRow';

const LANGUAGES = ['device', 'zh', 'en'] as const;

function PreferenceSwitch({ name }: { name: 'autoCapture' | 'saveOnTap' }) {
  const { t } = useTranslation();
  return (
    <SwitchRow
      title={t(`profile.${name}.title`)}
      caption={t(`profile.${name}.caption`)}
      isOn={usePreference(name)}
      onChange={(isOn) => setPreference(name, isOn)}
    />
  );
}

export function LearningSettings() {
  const { t } = useTranslation();
  const level = usePreference('level');
  const language = usePreference('language');
  const [isChoosingLevel, setChoosingLevel] = useState(false);

  return (
    <Section icon="options" title={t('profile.settings')}>
      <ListRow
        title={t('profile.level')}
        caption={t(`common.levels.${level}`)}
        onPress={() => setChoosingLevel(true)}
      />
      <PreferenceSwitch name="autoCapture" />
      <PreferenceSwitch name="saveOnTap" />
      <View style={styles.language}>
        <Text variant="strong">{t('profile.language')}</Text>
        <Segmented
          label={t('profile.language')}
          options={LANGUAGES.map((value) => ({ value, label: t(`profile.languages.${value}`) }))}
          value={language}
          onChange={(chosen) => setPreference('language', chosen)}
        />
      </View>
      {isChoosingLevel && (
        <Sheet title={t('profile.level')} onClose={() => setChoosingLevel(false)}>
          <Text color={colors.muted}>{t('account.level.body')}</Text>
          <LevelChoices
            level={level}
            onChoose={(chosen) => {
              setPreference('level', chosen);
              setChoosingLevel(false);
            }}
          />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  language: { gap: space.sm },
});

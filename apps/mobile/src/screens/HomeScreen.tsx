import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ContinueWatching } from '../components/discover/ContinueWatching';
import { BadgeTeaser } from '../components/home/BadgeTeaser';
import { Greeting } from '../components/home/Greeting';
import { ReminderInvitation, ReviewPrompt, StorageNotices } from '../components/home/Notices';
import { WaysToLearn } from '../components/home/WaysToLearn';
import { PodcastCard } from '../components/podcast/PodcastCard';
import { Logo } from '../components/ui/Logo';
import { Screen } from '../components/ui/Screen';
import { space } from '../lib/theme';
import { LaterFlame } from '../navigation/later';

export function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen
      isTab
      title={t('common.appName')}
      leading={
        <View style={styles.logo}>
          <Logo size={32} />
        </View>
      }
    >
      <StorageNotices />
      <Greeting litFlame={<LaterFlame />} />
      <ReviewPrompt />
      <PodcastCard />
      <ContinueWatching />
      <WaysToLearn />
      <ReminderInvitation />
      <BadgeTeaser />
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { marginRight: space.sm },
});

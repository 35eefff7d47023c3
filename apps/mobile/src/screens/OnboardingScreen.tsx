import type { LearnerLevel } from '@english-podcast/core/levels';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { LevelChoices } from '../components/account/LevelChoices';
import { SlidePicture } from '../components/account/SlidePicture';
import { WelcomePage } from '../components/account/WelcomePage';
import { Button } from '../components/ui/Button';
import { IconButton } from '../components/ui/IconButton';
import { ProgressBar } from '../components/ui/ProgressBar';
import { space } from '../lib/theme';
import type { ScreenProps } from '../navigation/routes';

const SLIDES = ['watch', 'keep', 'daily'] as const;
const STEPS = SLIDES.length + 1;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const [step, setStep] = useState(1);
  const [level, setLevel] = useState<LearnerLevel>();
  const slide = SLIDES[step - 1];
  const text = slide ? (`account.slides.${slide}` as const) : 'account.level';
  const next = () => (slide ? setStep(step + 1) : navigation.navigate('SignIn', { level }));
  const skip = () => (slide ? setStep(STEPS) : navigation.navigate('SignIn'));

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || step === 1) return;
      return BackHandler.addEventListener('hardwareBackPress', () => {
        setStep(step - 1);
        return true;
      }).remove;
    }, [step]),
  );

  return (
    <WelcomePage
      title={t(`${text}.title`)}
      body={t(`${text}.body`)}
      top={
        <View style={styles.top}>
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            disabled={step === 1}
            onPress={() => setStep(step - 1)}
          />
          <View style={styles.progress}>
            <ProgressBar label={t('account.step', { step, steps: STEPS })} share={step / STEPS} />
          </View>
          <Button variant="text" compact label={t('account.skip')} onPress={skip} />
        </View>
      }
      picture={slide && <SlidePicture slide={slide} />}
      footer={<Button label={t('common.continue')} disabled={!slide && !level} onPress={next} />}
    >
      {!slide && <LevelChoices level={level} onChoose={setLevel} />}
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  progress: { flex: 1 },
});

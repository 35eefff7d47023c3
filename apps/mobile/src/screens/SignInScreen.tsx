import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppleButton } from '../components/account/AppleButton';
import { CodeForm } from '../components/account/CodeForm';
import { EmailForm } from '../components/account/EmailForm';
import { WelcomePage } from '../components/account/WelcomePage';
import { Banner } from '../components/ui/Banner';
import { Card } from '../components/ui/Card';
import { Logo } from '../components/ui/Logo';
import { Text } from '../components/ui/Text';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSignIn } from '../hooks/useSignIn';
import { shadows, space } from '../lib/theme';
import type { ScreenProps } from '../navigation/routes';
import { useAccount } from '../stores/account';

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  const { t } = useTranslation();
  const signIn = useSignIn(route.params?.level);
  const [email, setEmail] = useState('');
  const because = useAccount((account) => account.status === 'signedOut' && account.because);
  const problem = useIsOnline() ? signIn.problem : 'offline';

  return (
    <WelcomePage
      title={t('account.title')}
      body={t(`account.${because === 'expired' || because === 'deleted' ? because : 'subtitle'}`)}
      picture={
        <View style={styles.brand}>
          <Logo size={44} />
          <Text variant="title">{t('common.appName')}</Text>
        </View>
      }
    >
      <Card style={styles.card}>
        {problem && (
          <Banner tone="red" icon="alert-circle-outline" message={t(`account.errors.${problem}`)} />
        )}
        {signIn.sent ? (
          <CodeForm signIn={signIn} sent={signIn.sent} />
        ) : (
          <>
            <EmailForm signIn={signIn} email={email} onChange={setEmail} />
            <AppleButton onPress={signIn.withApple} />
          </>
        )}
      </Card>
    </WelcomePage>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.row },
  card: { gap: space.md, boxShadow: shadows.raised },
});

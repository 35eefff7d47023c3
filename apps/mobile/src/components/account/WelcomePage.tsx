import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../lib/theme';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  body: string;
  top?: ReactNode;
  /** Above the title. */
  picture?: ReactNode;
  footer?: ReactNode;
  children?: ReactNode;
}

/** The frame of the screens before sign-in. */
export function WelcomePage({ title, body, top, picture, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: insets.top }]}>
      {top}
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {picture}
        <View style={styles.words}>
          <Text role="heading" variant="heading" centered>
            {title}
          </Text>
          <Text color={colors.muted} centered>
            {body}
          </Text>
        </View>
        {children}
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + space.md }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.onboarding },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.lg },
  words: { gap: space.sm },
  footer: { paddingHorizontal: space.lg },
});

import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../lib/theme';
import { Bar } from '../ui/Bar';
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
      <Bar>{top}</Bar>
      <ScrollView
        key={title}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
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
      <Bar style={[footer ? styles.footer : null, { marginBottom: insets.bottom }]}>{footer}</Bar>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.onboarding },
  content: { flexGrow: 1, justifyContent: 'center', gap: space.lg, padding: space.md },
  words: { gap: space.sm },
  footer: { paddingVertical: space.row, paddingHorizontal: space.md },
});

import { useNavigation } from '@react-navigation/native';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../lib/theme';
import { Bar } from './Bar';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A tab has no back button, and its bar keeps it clear of the home bar. */
  isTab?: boolean;
  /** Drawn before a tab's title. */
  leading?: ReactNode;
  actions?: ReactNode;
  /** Stays in view below the content, above the keyboard. */
  footer?: ReactNode;
  /** False when the content scrolls by itself, as a list does. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen(props: Props) {
  const { title, subtitle, isTab, leading, actions, footer, scrolls = true, scrollRef, children } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Bar style={[styles.header, isTab && styles.tabHeader, { paddingTop: insets.top + space.xs }]}>
        {isTab ? (
          leading
        ) : (
          <IconButton icon="arrow-back" label={t('common.back')} onPress={navigation.goBack} />
        )}
        <View style={styles.titles}>
          <Text
            role="heading"
            variant={isTab ? 'title' : 'strong'}
            numberOfLines={1}
            style={isTab && styles.tabTitle}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color={colors.muted} numberOfLines={1}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
      </Bar>
      {scrolls ? (
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: space.md + contentInset }]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixed, { paddingBottom: contentInset }]}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.xs,
    backgroundColor: colors.card,
    borderBottomColor: colors.border,
    borderBottomWidth: 1,
  },
  tabHeader: { paddingLeft: space.md },
  titles: { flex: 1, minHeight: 44, justifyContent: 'center' },
  tabTitle: { fontSize: 20, fontWeight: '700' },
  content: { flexGrow: 1, gap: space.md, padding: space.md },
  fixed: { flex: 1 },
});

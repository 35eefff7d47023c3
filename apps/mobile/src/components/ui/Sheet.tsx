import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, MAX_APP_WIDTH, radius, space } from '../../lib/theme';
import { Bar } from './Bar';
import { IconButton } from './IconButton';
import { Text, TextScaleLimit } from './Text';
import { ToastHost } from './ToastHost';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet, open for as long as it is rendered. It covers the navigator, so close it before navigating. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Bar style={styles.header}>
            <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close-circle"
              color={colors.inputBorder}
              size={28}
              label={t('common.close')}
              onPress={onClose}
            />
          </Bar>
          <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <TextScaleLimit value={undefined}>{children}</TextScaleLimit>
          </ScrollView>
          {footer ? <Bar style={styles.footer}>{footer}</Bar> : null}
        </View>
        <ToastHost inSheet />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0, backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: MAX_APP_WIDTH,
    maxHeight: '92%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  header: { flexDirection: 'row', alignItems: 'center', padding: space.sm, paddingLeft: space.md },
  title: { flex: 1 },
  content: { gap: space.md, paddingHorizontal: space.md, paddingBottom: space.md },
  footer: {
    gap: space.sm,
    paddingVertical: space.row,
    paddingHorizontal: space.md,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
});

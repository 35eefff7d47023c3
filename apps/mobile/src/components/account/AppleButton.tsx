import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
} from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { radius } from '../../lib/theme';

/** Apple's own button, which exists on iOS only. */
export function AppleButton({ onPress }: { onPress(): void }) {
  if (Platform.OS !== 'ios') return null;
  return (
    <AppleAuthenticationButton
      testID="apple-sign-in"
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={radius.md}
      onPress={onPress}
      style={{ height: 50 }}
    />
  );
}

import type { Country } from '@english-podcast/core/countries';
import AU from 'country-flag-icons/string/3x2/AU';
import CA from 'country-flag-icons/string/3x2/CA';
import UK from 'country-flag-icons/string/3x2/GB';
import IE from 'country-flag-icons/string/3x2/IE';
import NZ from 'country-flag-icons/string/3x2/NZ';
import US from 'country-flag-icons/string/3x2/US';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { colors, radius } from '../../lib/theme';

const DRAWINGS: Record<Country, string> = { US, UK, AU, CA, NZ, IE };

/** Drawn, because many phones sold in China have no flag emoji. */
export function Flag({ country }: { country: Country }) {
  return (
    <View aria-hidden style={styles.frame}>
      <SvgXml xml={DRAWINGS[country]} width={72} height={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radius.xs, borderWidth: 1, borderColor: colors.border },
});

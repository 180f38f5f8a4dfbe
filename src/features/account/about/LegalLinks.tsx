import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { usePublicPage } from './usePublicPage';

const LINK_PROPS = {
  role: 'link',
  variant: 'text',
  size: 'compact',
  maxFontSizeMultiplier: 1.4,
} as const;

export function LegalLinks() {
  const openPage = usePublicPage();
  return (
    <View style={styles.row}>
      <Button {...LINK_PROPS} label="Terms of use" onPress={() => openPage('terms')} />
      <Button {...LINK_PROPS} label="Privacy policy" onPress={() => openPage('privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});

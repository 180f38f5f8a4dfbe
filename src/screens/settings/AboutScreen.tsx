import Code from 'lucide-react-native/icons/code';
import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';

import { useDependencies } from '../../app/dependencies';
import { Header } from '../../components/Header';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { ScrollBody } from '../../components/ScrollBody';
import { Text } from '../../components/Text';
import { PublicPageRow } from '../../features/account/about/PublicPageRow';
import type { MainScreenProps } from '../../navigation/types';
import { makeStyles } from '../../theme/theme';

export function AboutScreen({ navigation }: MainScreenProps<'About'>) {
  const styles = useStyles();
  const { appVersion } = useDependencies().services;

  return (
    <Screen>
      <Header title="About" />
      <ScrollBody>
        <View style={styles.identity}>
          <Logo size={112} />
          <Text variant="display" style={styles.name}>
            Squelch
          </Text>
          <Text selectable color="onSurfaceVariant">
            Version {appVersion}
          </Text>
        </View>
        <ListCard>
          <PublicPageRow title="Help and contact" icon={LifeBuoy} page="support" />
          <PublicPageRow title="Terms of use" icon={FileText} page="terms" />
          <PublicPageRow title="Privacy policy" icon={ShieldCheck} page="privacy" />
          <ListRow
            title="Open-source licences"
            icon={Code}
            onPress={() => navigation.navigate('Licenses')}
          />
        </ListCard>
      </ScrollBody>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  identity: { alignItems: 'center', paddingVertical: spacing.xl },
  name: { marginTop: spacing.md },
}));

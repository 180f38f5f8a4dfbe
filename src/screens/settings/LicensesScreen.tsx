import { useState } from 'react';
import { FlatList } from 'react-native';

import { Header } from '../../components/Header';
import { ListCardItem } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import {
  getLicenseText,
  PACKAGE_LICENSES,
  type PackageLicense,
} from '../../features/account/about/licenses';
import { makeStyles } from '../../theme/theme';
import { formatCount } from '../../utils/format';

export function LicensesScreen() {
  const styles = useStyles();
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense>();

  return (
    <Screen>
      <Header
        title="Open-source licences"
        subtitle={formatCount(PACKAGE_LICENSES.length, 'project')}
      />
      <FlatList
        data={PACKAGE_LICENSES}
        keyExtractor={item => item.name}
        initialNumToRender={16}
        contentContainerStyle={styles.list}
        renderItem={({ item, index }) => (
          <ListCardItem index={index} count={PACKAGE_LICENSES.length}>
            <ListRow
              title={item.name}
              subtitle={item.license}
              onPress={() => setSelectedPackage(item)}
            />
          </ListCardItem>
        )}
      />
      <Sheet
        isOpen={selectedPackage !== undefined}
        onClose={() => setSelectedPackage(undefined)}
        title={selectedPackage?.name}
        message={selectedPackage?.license}
      >
        <Text variant="caption">{selectedPackage && getLicenseText(selectedPackage)}</Text>
      </Sheet>
    </Screen>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
}));

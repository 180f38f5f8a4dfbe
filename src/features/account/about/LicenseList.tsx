import { useState } from 'react';
import { FlatList } from 'react-native';

import { ListCardItem } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatCount } from '../../../utils/format';
import { getLicenseText, PACKAGE_LICENSES, type PackageLicense } from './licenses';

export function LicenseList() {
  const styles = useStyles();
  const [selectedPackage, setSelectedPackage] = useState<PackageLicense>();

  return (
    <>
      <FlatList
        data={PACKAGE_LICENSES}
        keyExtractor={item => item.name}
        initialNumToRender={16}
        ListHeaderComponent={
          <SectionHeader title={formatCount(PACKAGE_LICENSES.length, 'project')} />
        }
        ListHeaderComponentStyle={styles.header}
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
    </>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  list: { padding: spacing.lg, paddingTop: spacing.xs },
  header: { marginBottom: spacing.md },
}));

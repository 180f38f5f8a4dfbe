import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

export function SummaryCard({ summary }: { summary: string }) {
  return (
    <Card>
      <Text selectable>{summary}</Text>
      <View style={styles.note}>
        <Icon icon={Sparkles} size={14} color="primary" />
        <Text variant="caption" color="onSurfaceVariant" style={styles.noteText}>
          Written by AI. It can contain mistakes.
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flex: 1 },
});

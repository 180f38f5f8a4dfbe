import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { SearchField } from '../../../components/SearchField';
import { ListSkeleton } from '../../../components/Skeleton';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { useRoom } from '../../base/rooms/RoomContext';
import { useMessageSearch } from '../hooks/useMessageSearch';
import { EarlierHistoryButton } from './EarlierHistoryButton';
import { MessageResultList } from './MessageResultList';

export function MessageSearch() {
  const styles = useStyles();
  const [input, setInput] = useState('');
  const room = useRoom();
  const search = useMessageSearch(room, input);

  function renderPlaceholder() {
    if (search.query === '') {
      return (
        <EmptyState icon={Search} title="Find a message" message="Type a word that was in it." />
      );
    }
    if (search.isFetching) {
      return <ListSkeleton />;
    }
    if (search.error) {
      return <ErrorState error={search.error} onRetry={search.refetch} />;
    }
    return (
      <EmptyState icon={SearchX} tone="neutral" title="No matches" message="Try another word." />
    );
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <View style={styles.field}>
        <SearchField label="Search messages" value={input} onChangeText={setInput} autoFocus />
      </View>
      {room.encrypted && search.query !== '' && <EarlierHistoryButton />}
      <MessageResultList
        messages={search.messages}
        query={search.query}
        placeholder={renderPlaceholder()}
        footer={
          <Text variant="caption" color="onSurfaceVariant" align="center">
            {search.isLocal && 'Only the messages loaded on this phone are searched.'}
            {search.isTruncated && 'These are the newest matches. Add a word to find older ones.'}
          </Text>
        }
      />
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  container: { flex: 1 },
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
}));

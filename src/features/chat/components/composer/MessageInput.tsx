import AtSign from 'lucide-react-native/icons/at-sign';
import { type PropsWithChildren, type ReactNode, type RefObject, useState } from 'react';
import { TextInput, View } from 'react-native';

import type { Profile } from '../../../../api/generated';
import { IconButton } from '../../../../components/IconButton';
import { InlineError } from '../../../../components/InlineError';
import { MIN_TOUCH_SIZE } from '../../../../theme/layout';
import { makeStyles, useTheme } from '../../../../theme/theme';
import type { TextRange } from '../../../../utils/textMatching.generated';
import { useRoom } from '../../../base/rooms/RoomContext';
import type { Draft } from '../../draftsSlice';
import {
  ASSISTANT_PROFILE,
  filterMentionCandidates,
  findEditEnd,
  findMentionQuery,
} from '../../lib/mentions';
import { MentionPicker } from './MentionPicker';

export type MessageInputValue = Pick<Draft, 'text' | 'mentionedUsers'>;

interface Props {
  inputRef: RefObject<TextInput | null>;
  label: string;
  value: MessageInputValue;
  onChange: (value: MessageInputValue) => void;
  members: Profile[];
  errorMessage: string | null;
  autoFocus?: boolean;
  leading?: ReactNode;
  trailing: ReactNode;
}

/** The text field with its mention picker. `children` sit above the field. */
export function MessageInput({
  inputRef,
  label,
  value: { text, mentionedUsers },
  onChange,
  members,
  errorMessage,
  autoFocus,
  leading,
  trailing,
  children,
}: PropsWithChildren<Props>) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [selectionEnd, setSelectionEnd] = useState(Infinity);
  const cursorIndex = Math.min(selectionEnd, text.length);
  const mention = findMentionQuery(text, cursorIndex);
  const { usesAi } = useRoom();
  const candidates = usesAi && mention?.start === 0 ? [ASSISTANT_PROFILE, ...members] : members;

  // An input method can insert text without reporting the new selection.
  function changeText(nextText: string) {
    onChange({ text: nextText, mentionedUsers });
    setSelectionEnd(findEditEnd(text, nextText));
  }

  function replaceRange(
    { start, end }: TextRange,
    replacement: string,
    addedUsers: Profile[] = [],
  ) {
    onChange({
      text: text.slice(0, start) + replacement + text.slice(end),
      mentionedUsers: [...mentionedUsers, ...addedUsers],
    });
    setSelectionEnd(start + replacement.length);
    inputRef.current?.focus();
  }

  function startMention() {
    const followsWord = /\S$/.test(text.slice(0, cursorIndex));
    replaceRange({ start: cursorIndex, end: cursorIndex }, followsWord ? ' @' : '@');
  }

  return (
    <View style={styles.container}>
      {mention && (
        <MentionPicker
          users={filterMentionCandidates(candidates, mention.query)}
          onSelect={user =>
            replaceRange(mention, `@${user.displayName} `, user === ASSISTANT_PROFILE ? [] : [user])
          }
        />
      )}
      {children}
      <InlineError message={errorMessage ?? undefined} />
      <View style={styles.row}>
        {leading}
        <View style={styles.field}>
          <TextInput
            ref={inputRef}
            aria-label={label}
            placeholder="Message"
            value={text}
            onChangeText={changeText}
            onSelectionChange={({ nativeEvent }) => setSelectionEnd(nativeEvent.selection.end)}
            multiline
            autoFocus={autoFocus}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={2}
            placeholderTextColor={colors.onSurfaceVariant}
            cursorColor={colors.primary}
            style={styles.input}
          />
          <IconButton
            icon={AtSign}
            label="Mention someone"
            variant="plain"
            onPress={startMention}
          />
        </View>
        {trailing}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, typography }) => ({
  container: { flexShrink: 1, gap: 6, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    marginVertical: -1,
    borderRadius: 23,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 112,
    paddingLeft: spacing.lg,
    paddingTop: 11,
    paddingBottom: 11,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.onSurface,
  },
}));

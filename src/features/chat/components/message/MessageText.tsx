import { I18nManager, Linking, StyleSheet } from 'react-native';

import { Text } from '../../../../components/Text';
import { useToast } from '../../../base/toast/useToast';
import { listHighlightedNames } from '../../lib/mentions';
import {
  addDirectionMarks,
  isRightToLeft,
  splitIntoSegments,
  type TextSegment,
} from '../../lib/textSegments';
import { getBubbleColors } from './bubbleTheme';

interface Props {
  text: string;
  mentionNames: string[];
  isOwn: boolean;
  onLongPress: () => void;
}

export function MessageText({ text, mentionNames, isOwn, onLongPress }: Props) {
  const { showMessage } = useToast();
  const colors = getBubbleColors(isOwn);
  const segments = splitIntoSegments(text, listHighlightedNames(text, mentionNames));
  // A phone aligns text by the app's direction, in which `right` is the trailing edge.
  const align = isRightToLeft(segments) === I18nManager.getConstants().isRTL ? undefined : 'right';

  function renderSegment({ text: segmentText, url, isMention }: TextSegment, index: number) {
    if (url) {
      return (
        <Text
          key={index}
          role="link"
          color={colors.accent}
          style={styles.link}
          onPress={() =>
            Linking.openURL(url).catch(() => showMessage('That link can’t be opened.'))
          }
          onLongPress={onLongPress}
        >
          {segmentText}
        </Text>
      );
    }
    return isMention ? (
      <Text key={index} variant="bodyStrong" color={colors.accent}>
        {segmentText}
      </Text>
    ) : (
      segmentText
    );
  }

  return (
    <Text color={colors.text} align={align} style={styles.text}>
      {addDirectionMarks(segments).map(renderSegment)}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  link: { textDecorationLine: 'underline' },
});

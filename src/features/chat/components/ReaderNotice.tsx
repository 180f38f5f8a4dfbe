import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';

import { useAppSelector } from '../../../app/redux';
import { Touchable } from '../../../components/Touchable';
import { useRoom } from '../../base/rooms/RoomContext';
import { describeReaderChanges } from '../lib/readerLabels';
import { selectReaderChanges } from '../readerSelectors';
import { NoticeRow } from './message/MessageNotices';

interface Props {
  afterEpoch?: number;
  throughEpoch?: number;
}

/** Names everyone who gained access in a range of epochs. A tap shows a long list in full. */
export function ReaderNotice({ afterEpoch = 0, throughEpoch = Infinity }: Props) {
  const roomId = useRoom().id;
  const [isExpanded, setIsExpanded] = useState(false);
  const changes = useAppSelector(state => selectReaderChanges(state, roomId)).filter(
    ({ epoch }) => epoch > afterEpoch && epoch <= throughEpoch,
  );
  if (changes.length === 0) {
    return null;
  }

  const shortText = describeReaderChanges(changes);
  const fullText = describeReaderChanges(changes, Infinity);
  const row = <NoticeRow icon={KeyRound} text={isExpanded ? fullText : shortText} />;
  return shortText === fullText ? (
    row
  ) : (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint="Shows or hides the other names"
      onPress={() => setIsExpanded(!isExpanded)}
    >
      {row}
    </Touchable>
  );
}

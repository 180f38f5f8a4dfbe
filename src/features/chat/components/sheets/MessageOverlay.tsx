import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../../../../app/redux';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useToast } from '../../../base/toast/useToast';
import { BanSheet } from '../../../members/components/BanSheet';
import { ReportSheet } from '../../../members/components/ReportSheet';
import { selectMessage } from '../../chatSelectors';
import { type ChatEntry, isSent } from '../../lib/messageContent';
import { deleteMessage } from '../../messageThunks';
import { selectOutgoingMessage } from '../../outboxSlice';
import { PhotoViewer } from '../viewer/PhotoViewer';
import { MessageMenu, type MessageSheetType } from './MessageMenu';
import { MessageSummary } from './MessageSummary';
import { ReactionsSheet, ReadersSheet } from './PeopleSheets';
import { QueuedMessageMenu } from './QueuedMessageMenu';

export type Overlay = { entry: ChatEntry } & (
  { type: 'menu' | MessageSheetType } | { type: 'photo'; photoIndex: number }
);

interface Props {
  overlay: Overlay;
  onChange: (overlay: Overlay | undefined) => void;
  onEdit: (messageId: string) => void;
}

/** The sheet or viewer that is open for one message. It follows the store, and closes on removal. */
export function MessageOverlay({ overlay, onChange, onEdit }: Props) {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  const entry = useAppSelector(state =>
    isSent(overlay.entry)
      ? selectMessage(state, overlay.entry.roomId, overlay.entry.id)
      : selectOutgoingMessage(state, overlay.entry.clientMessageId),
  );
  const sheetProps = { isOpen: true, onClose: () => onChange(undefined) };

  useEffect(() => {
    if (!entry) {
      onChange(undefined);
    }
  }, [entry, onChange]);

  if (!entry) {
    return null;
  }
  if (!isSent(entry)) {
    return <QueuedMessageMenu {...sheetProps} message={entry} />;
  }
  switch (overlay.type) {
    case 'menu':
      return (
        <MessageMenu
          {...sheetProps}
          message={entry}
          onEdit={() => onEdit(entry.id)}
          onOpenSheet={type => onChange({ type, entry })}
        />
      );
    case 'photo':
      return (
        <PhotoViewer
          message={entry}
          initialIndex={overlay.photoIndex}
          onClose={sheetProps.onClose}
        />
      );
    case 'reactions':
      return <ReactionsSheet {...sheetProps} message={entry} />;
    case 'readers':
      return <ReadersSheet {...sheetProps} message={entry} />;
    case 'report':
      return <ReportSheet {...sheetProps} subject={{ messageId: entry.id }} />;
    case 'ban':
      return entry.author && <BanSheet {...sheetProps} user={entry.author} />;
    case 'delete':
      return (
        <ConfirmSheet
          {...sheetProps}
          title="Delete this message?"
          message="It will be removed for everyone in the room."
          confirmLabel="Delete for everyone"
          onConfirm={() => dispatch(deleteMessage(entry)).catch(showError)}
        >
          <MessageSummary entry={entry} />
        </ConfirmSheet>
      );
  }
}

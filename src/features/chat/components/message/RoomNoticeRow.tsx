import type { LucideIcon } from 'lucide-react-native';
import History from 'lucide-react-native/icons/history';
import Timer from 'lucide-react-native/icons/timer';

import type { RoomNotice } from '../../../../api/generated';
import { describeNotice } from '../../lib/describeNotice';
import { NoticeRow } from './MessageNotices';

const ICONS: Record<RoomNotice['kind'], LucideIcon> = { replay: History, messageExpiry: Timer };

export function RoomNoticeRow({ notice, authorName }: { notice: RoomNotice; authorName: string }) {
  return <NoticeRow icon={ICONS[notice.kind]} text={describeNotice(notice, authorName)} />;
}

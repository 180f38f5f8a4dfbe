import { View } from 'react-native';

import { type Member, type Report, useResolveReportMutation } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useServerTime } from '../../../features/base/connection/useServerTime';
import { useRoom } from '../../../features/base/rooms/RoomContext';
import { useToast } from '../../../features/base/toast/useToast';
import { getAuthor } from '../../../features/chat/lib/messageContent';
import { REPORT_REASON_LABELS } from '../../../features/members/lib/reportReasons';
import { makeStyles } from '../../../theme/theme';
import { formatAge } from '../../../utils/format';
import { ReportedContent } from './ReportedContent';

interface Props {
  report: Report;
  onSelectMember: (member: Member) => void;
}

function describeTarget({ target, message, messageId }: Report): string {
  if (message) {
    return getAuthor(message).displayName;
  }
  return target?.user.displayName ?? (messageId ? 'A message' : 'Deleted user');
}

export function ReportCard({ report, onSelectMember }: Props) {
  const styles = useStyles();
  const room = useRoom();
  const { showError } = useToast();
  const [resolveReport, { isLoading }] = useResolveReportMutation();
  const age = formatAge(useServerTime(30_000) - Date.parse(report.createdAt));
  const { target, reporter } = report;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={target && <Avatar profile={target.user} />}
        title={describeTarget(report)}
        subtitle={REPORT_REASON_LABELS[report.reason]}
        subtitleColor="error"
        trailing={target?.status === 'banned' && <Badge label="Banned" tone="error" />}
      />
      {(report.messageId ?? report.questionId) && <ReportedContent report={report} />}
      {report.details !== '' && <Text>“{report.details}”</Text>}
      <Text variant="caption" color="onSurfaceVariant">
        Reported by {reporter?.displayName ?? 'a deleted user'} · {age}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Resolve"
          variant="secondary"
          size="compact"
          isLoading={isLoading}
          style={styles.action}
          onPress={() =>
            resolveReport({ roomId: room.id, reportId: report.id }).unwrap().catch(showError)
          }
        />
        {target && (
          <Button
            label="Take action"
            size="compact"
            style={styles.action}
            onPress={() => onSelectMember(target)}
          />
        )}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
}));

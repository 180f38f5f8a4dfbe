import { View } from 'react-native';

import { type Member, type Report, useResolveReportMutation } from '../../../api/generated';
import { Avatar } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { makeStyles } from '../../../theme/theme';
import { formatAge } from '../../../utils/format';
import { useServerTime } from '../../connection/useServerTime';
import { useRoom } from '../../rooms/RoomContext';
import { useToast } from '../../toast/useToast';
import { REPORT_REASON_LABELS } from '../lib/reportReasons';

interface Props {
  report: Report;
  onSelectMember: (member: Member) => void;
}

function describeMissingText(report: Report, isEncrypted: boolean): string {
  if (report.questionId) {
    return 'The question was deleted.';
  }
  return isEncrypted
    ? 'The message is encrypted. Find it in Chat.'
    : 'The message was deleted or has expired.';
}

export function ReportCard({ report, onSelectMember }: Props) {
  const styles = useStyles();
  const room = useRoom();
  const { showError } = useToast();
  const [resolveReport, { isLoading }] = useResolveReportMutation();
  const age = formatAge(useServerTime(30_000) - Date.parse(report.createdAt));
  const { target, reporter } = report;
  const reportedText = report.messageText ?? report.questionText;

  return (
    <Card style={styles.card}>
      <ListRow
        leading={target && <Avatar profile={target.user} />}
        title={target?.user.displayName ?? 'A message'}
        subtitle={REPORT_REASON_LABELS[report.reason]}
        subtitleColor="error"
        trailing={target?.status === 'banned' && <Badge label="Banned" tone="error" />}
      />
      {(report.messageId ?? report.questionId) && (
        <View style={styles.quote}>
          <Text color={reportedText === null ? 'onSurfaceVariant' : 'onSurface'}>
            {reportedText ?? describeMissingText(report, room.encrypted)}
          </Text>
        </View>
      )}
      {report.details !== '' && <Text>{report.details}</Text>}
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

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  card: { gap: spacing.sm, paddingTop: spacing.xs },
  quote: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.surfaceVariant },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
  action: { flexGrow: 1 },
}));

import BellRing from 'lucide-react-native/icons/bell-ring';
import Mic from 'lucide-react-native/icons/mic';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import type { Profile, RoomNotification } from '../../../api/generated';
import { useAppDispatch, useAppSelector } from '../../../app/redux';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { useContentInsets } from '../../../components/useContentInsets';
import { makeStyles } from '../../../theme/theme';
import { formatAge } from '../../../utils/format';
import { useServerTime } from '../../base/connection/useServerTime';
import { selectRoom } from '../../base/rooms/roomsSlice';
import { alertSeen, selectIncomingAlert } from '../alertsSlice';
import { startDirectTalk } from '../directThunks';

function AlertCard({ alert, sender }: { alert: RoomNotification; sender: Profile }) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { top, left, right } = useContentInsets();
  const ageMs = useServerTime(20_000) - Date.parse(alert.createdAt);
  const buttonProps = { maxFontSizeMultiplier: 1.4, style: styles.action };

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${sender.displayName} is trying to reach you`);
  }, [sender.displayName]);

  function answerAlert() {
    dispatch(alertSeen(alert));
    void dispatch(startDirectTalk(sender));
  }

  return (
    <Card role="alert" style={[styles.card, { top, left, right }]}>
      <View style={styles.summary}>
        <Avatar profile={sender} size={48} />
        <View style={styles.texts}>
          <Text variant="title" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {sender.displayName}
          </Text>
          <Text variant="caption" color="onSurfaceVariant" maxFontSizeMultiplier={1.4}>
            Alerted you {formatAge(ageMs)}
          </Text>
        </View>
        <IconTile icon={BellRing} size={44} shape="circle" />
      </View>
      <View style={styles.actions}>
        <Button
          label="Dismiss"
          variant="secondary"
          onPress={() => dispatch(alertSeen(alert))}
          {...buttonProps}
        />
        <Button label="Answer" icon={Mic} onPress={answerAlert} {...buttonProps} />
      </View>
    </Card>
  );
}

/** Not a modal, which would end a turn that the user is holding. */
export function IncomingAlert() {
  const alert = useAppSelector(selectIncomingAlert);
  const sender = useAppSelector(state => alert && selectRoom(state, alert.roomId)?.peer);
  return alert && sender ? <AlertCard key={alert.id} alert={alert} sender={sender} /> : null;
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  card: { position: 'absolute', margin: spacing.sm, borderWidth: 2, borderColor: colors.primary },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
}));

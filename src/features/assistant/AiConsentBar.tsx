import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';

import { useGetAiProviderQuery } from '../../api/generated';
import { useAppSelector } from '../../app/redux';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { MIN_TOUCH_SIZE } from '../../theme/layout';
import { makeStyles } from '../../theme/theme';
import { useRoom } from '../base/rooms/RoomContext';
import { AiConsentSheet } from './AiConsentSheet';

/** Asks in a room that uses AI, until the user has answered. It is thin to leave room for the talk button. */
export function AiConsentBar() {
  const styles = useStyles();
  const { usesAi } = useRoom();
  const needsAnswer = useAppSelector(state => usesAi && state.account.user?.aiConsent === null);
  const { data: provider } = useGetAiProviderQuery(undefined, { skip: !needsAnswer });
  const [isOpen, setIsOpen] = useState(false);

  if (!isOpen && !(needsAnswer && provider?.name)) {
    return null;
  }
  return (
    <>
      <Touchable onPress={() => setIsOpen(true)} style={styles.bar}>
        <Icon icon={Sparkles} size={18} color="primary" />
        <Text variant="caption" color="primary" maxFontSizeMultiplier={1.2} style={styles.message}>
          Allow AI to use your words?
        </Text>
        <Text variant="label" color="primary" maxFontSizeMultiplier={1.2}>
          Choose
        </Text>
      </Touchable>
      <AiConsentSheet isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.primaryContainer,
  },
  message: { flex: 1 },
}));

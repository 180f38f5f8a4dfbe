import type { AiState } from '../../api/generated';
import { useMainNavigation } from '../../navigation/types';
import { useRoom } from '../base/rooms/RoomContext';

interface AiNotice {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Explains why AI work has no result, with the next step that this user can take. */
export function useAiNotice(
  state: AiState,
  failureMessage: string,
  onRetry?: () => void,
): AiNotice | undefined {
  const { id: roomId, aiEnabled, limits, membership, ownerId, permissions } = useRoom();
  const navigation = useMainNavigation();
  const retry = onRetry && { label: 'Try again', onPress: onRetry };
  const openPlans =
    ownerId === membership.userId
      ? { label: 'See plans', onPress: () => navigation.navigate('Plans', { reason: 'ai' }) }
      : undefined;
  const editRoom = permissions.includes('editRoom')
    ? { label: 'Edit room', onPress: () => navigation.navigate('EditRoom', { roomId }) }
    : undefined;

  switch (state) {
    case 'pending':
    case 'delayed':
    case 'ready':
      return undefined;
    case 'failed':
      return { message: failureMessage, action: retry };
    case 'rate_limited':
      return { message: 'That’s too many questions. Wait a few minutes.', action: retry };
    case 'consent_required':
      return { message: 'Whoever said this hadn’t allowed AI features.', action: retry };
    case 'not_configured':
      return { message: 'AI features aren’t set up on this server.', action: retry };
    case 'plan_required':
      return limits.ai
        ? { message: 'This room didn’t have Premium at the time.', action: retry }
        : { message: 'The room’s host needs Premium for AI features.', action: openPlans };
    case 'turned_off':
      return aiEnabled
        ? { message: 'AI features were off at the time.', action: retry }
        : { message: 'AI features are off in this room.', action: editRoom };
  }
}

import { skipToken } from '@reduxjs/toolkit/query';

import {
  type JoinRequest,
  useAcceptInviteMutation,
  useJoinPublicRoomMutation,
  usePreviewInviteQuery,
  usePreviewPublicRoomQuery,
} from '../../api/generated';

export type JoinTarget = { code: string } | { roomId: string };

const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

/** Gives an invite and a public room the same preview and join functions. */
export function useJoinTarget(target: JoinTarget) {
  const isInvite = 'code' in target;
  const invitePreview = usePreviewInviteQuery(isInvite ? target : skipToken, QUERY_OPTIONS);
  const publicPreview = usePreviewPublicRoomQuery(isInvite ? skipToken : target, QUERY_OPTIONS);
  const [acceptInvite] = useAcceptInviteMutation();
  const [joinPublicRoom] = useJoinPublicRoomMutation();

  return {
    preview: isInvite ? invitePreview : publicPreview,
    joinRoom: (joinRequest: JoinRequest) =>
      isInvite
        ? acceptInvite({ ...target, joinRequest })
        : joinPublicRoom({ ...target, joinRequest }),
  };
}

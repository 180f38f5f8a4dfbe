import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "Assistant",
  "Auth",
  "Billing",
  "Blocks",
  "ReceivedInvites",
  "Rooms",
  "Invites",
  "Alerts",
  "Emergencies",
  "Encryption",
  "Files",
  "Health",
  "Members",
  "Previews",
  "Map",
  "Messages",
  "Reactions",
  "Readers",
  "Notifications",
  "NotificationLevels",
  "Recordings",
  "Replay",
  "Reports",
  "Polls",
  "Leaderboard",
  "Questions",
  "ScheduledEvents",
  "StreetMap",
  "Sync",
  "Usage",
  "Me",
  "Realtime",
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getAiProvider: build.query<GetAiProviderApiResponse, GetAiProviderApiArg>(
        {
          query: () => ({ url: `/ai-provider` }),
          providesTags: ["Assistant"],
        },
      ),
      retryAssistantQuestion: build.mutation<
        RetryAssistantQuestionApiResponse,
        RetryAssistantQuestionApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/messages/${queryArg.messageId}/assistant-retry`,
          method: "POST",
        }),
        invalidatesTags: ["Assistant"],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/code`,
          method: "POST",
          body: queryArg.codeRequest,
        }),
        invalidatesTags: ["Auth"],
      }),
      verifyCode: build.mutation<VerifyCodeApiResponse, VerifyCodeApiArg>({
        query: (queryArg) => ({
          url: `/auth/verify`,
          method: "POST",
          body: queryArg.credentials,
        }),
        invalidatesTags: ["Auth"],
      }),
      deleteSession: build.mutation<
        DeleteSessionApiResponse,
        DeleteSessionApiArg
      >({
        query: () => ({ url: `/auth/session`, method: "DELETE" }),
        invalidatesTags: ["Auth"],
      }),
      getBillingOverview: build.query<
        GetBillingOverviewApiResponse,
        GetBillingOverviewApiArg
      >({
        query: () => ({ url: `/billing` }),
        providesTags: ["Billing"],
      }),
      verifyPurchase: build.mutation<
        VerifyPurchaseApiResponse,
        VerifyPurchaseApiArg
      >({
        query: (queryArg) => ({
          url: `/billing/verify`,
          method: "POST",
          body: queryArg.purchaseReceipt,
        }),
        invalidatesTags: ["Billing"],
      }),
      receiveAppStoreNotification: build.mutation<
        ReceiveAppStoreNotificationApiResponse,
        ReceiveAppStoreNotificationApiArg
      >({
        query: (queryArg) => ({
          url: `/billing/notifications/app-store`,
          method: "POST",
          body: queryArg.appStoreNotification,
        }),
        invalidatesTags: ["Billing"],
      }),
      receivePlayStoreNotification: build.mutation<
        ReceivePlayStoreNotificationApiResponse,
        ReceivePlayStoreNotificationApiArg
      >({
        query: (queryArg) => ({
          url: `/billing/notifications/play-store`,
          method: "POST",
          body: queryArg.playStoreNotification,
        }),
        invalidatesTags: ["Billing"],
      }),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: (queryArg) => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Blocks"],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: (queryArg) => ({
          url: `/me/blocks/${queryArg.blockedId}`,
          method: "PUT",
        }),
        invalidatesTags: ["Blocks", "ReceivedInvites"],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: (queryArg) => ({
          url: `/me/blocks/${queryArg.blockedId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Blocks", "ReceivedInvites"],
      }),
      openDirectRoom: build.mutation<
        OpenDirectRoomApiResponse,
        OpenDirectRoomApiArg
      >({
        query: (queryArg) => ({
          url: `/me/direct-rooms/${queryArg.peerId}`,
          method: "PUT",
        }),
        invalidatesTags: ["Rooms", "Invites", "ReceivedInvites"],
      }),
      sendAlert: build.mutation<SendAlertApiResponse, SendAlertApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/alert`,
          method: "PUT",
        }),
        invalidatesTags: ["Alerts"],
      }),
      markAlertSeen: build.mutation<
        MarkAlertSeenApiResponse,
        MarkAlertSeenApiArg
      >({
        query: (queryArg) => ({
          url: `/me/alerts/${queryArg.alertId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Alerts"],
      }),
      listEmergencies: build.query<
        ListEmergenciesApiResponse,
        ListEmergenciesApiArg
      >({
        query: () => ({ url: `/emergencies` }),
        providesTags: ["Emergencies"],
      }),
      raiseEmergency: build.mutation<
        RaiseEmergencyApiResponse,
        RaiseEmergencyApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/emergencies`,
          method: "POST",
        }),
        invalidatesTags: ["Emergencies"],
      }),
      setEmergencyPosition: build.mutation<
        SetEmergencyPositionApiResponse,
        SetEmergencyPositionApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/emergencies/${queryArg.emergencyId}/position`,
          method: "PUT",
          body: queryArg.emergencyPosition,
        }),
        invalidatesTags: ["Emergencies"],
      }),
      setEncryptedEmergencyPosition: build.mutation<
        SetEncryptedEmergencyPositionApiResponse,
        SetEncryptedEmergencyPositionApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/emergencies/${queryArg.emergencyId}/encrypted-position`,
          method: "PUT",
          body: queryArg.encryptedContent,
        }),
        invalidatesTags: ["Emergencies"],
      }),
      clearEmergency: build.mutation<
        ClearEmergencyApiResponse,
        ClearEmergencyApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/emergencies/${queryArg.emergencyId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Emergencies"],
      }),
      setIdentityKey: build.mutation<
        SetIdentityKeyApiResponse,
        SetIdentityKeyApiArg
      >({
        query: (queryArg) => ({
          url: `/me/identity-key`,
          method: "PUT",
          body: queryArg.identityKeyUpdate,
        }),
        invalidatesTags: ["Encryption"],
      }),
      getRoomKeys: build.query<GetRoomKeysApiResponse, GetRoomKeysApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/keys`,
          params: {
            afterEpoch: queryArg.afterEpoch,
          },
        }),
        providesTags: ["Encryption"],
      }),
      distributeRoomKey: build.mutation<
        DistributeRoomKeyApiResponse,
        DistributeRoomKeyApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/keys`,
          method: "POST",
          body: queryArg.keyDistribution,
        }),
        invalidatesTags: ["Encryption"],
      }),
      setKeyGrant: build.mutation<SetKeyGrantApiResponse, SetKeyGrantApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/key-grants/${queryArg.itemId}`,
          method: "PUT",
          body: queryArg.encryptedContent,
        }),
        invalidatesTags: ["Encryption"],
      }),
      uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["Files"],
      }),
      checkUpload: build.query<CheckUploadApiResponse, CheckUploadApiArg>({
        query: (queryArg) => ({
          url: `/me/upload-check`,
          params: {
            sizeBytes: queryArg.sizeBytes,
          },
        }),
        providesTags: ["Files"],
      }),
      downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
        query: (queryArg) => ({ url: `/media/${queryArg.fileId}` }),
        providesTags: ["Files"],
      }),
      downloadThumbnail: build.query<
        DownloadThumbnailApiResponse,
        DownloadThumbnailApiArg
      >({
        query: (queryArg) => ({ url: `/media/${queryArg.fileId}/thumbnail` }),
        providesTags: ["Files"],
      }),
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["Health"],
      }),
      createInvite: build.mutation<CreateInviteApiResponse, CreateInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/rooms/${queryArg.roomId}/invites`,
            method: "POST",
            body: queryArg.newInvite,
          }),
          invalidatesTags: ["Invites"],
        },
      ),
      listInvites: build.query<ListInvitesApiResponse, ListInvitesApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/invites`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Invites", "Members"],
      }),
      ensurePersonalInvite: build.mutation<
        EnsurePersonalInviteApiResponse,
        EnsurePersonalInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/invites/personal`,
          method: "PUT",
        }),
        invalidatesTags: ["Invites"],
      }),
      revokeInvite: build.mutation<RevokeInviteApiResponse, RevokeInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/rooms/${queryArg.roomId}/invites/${queryArg.inviteId}`,
            method: "DELETE",
          }),
          invalidatesTags: ["Invites"],
        },
      ),
      listContacts: build.query<ListContactsApiResponse, ListContactsApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/contacts`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            sourceRoomId: queryArg.sourceRoomId,
          },
        }),
        providesTags: ["Invites", "Blocks"],
      }),
      inviteContacts: build.mutation<
        InviteContactsApiResponse,
        InviteContactsApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/invites/addressed`,
          method: "POST",
          body: queryArg.invitees,
        }),
        invalidatesTags: ["Invites"],
      }),
      listReceivedInvites: build.query<
        ListReceivedInvitesApiResponse,
        ListReceivedInvitesApiArg
      >({
        query: () => ({ url: `/me/invites` }),
        providesTags: ["ReceivedInvites"],
      }),
      declineInvite: build.mutation<
        DeclineInviteApiResponse,
        DeclineInviteApiArg
      >({
        query: (queryArg) => ({
          url: `/invites/${queryArg.code}/decline`,
          method: "POST",
        }),
        invalidatesTags: ["Invites", "ReceivedInvites"],
      }),
      previewInvite: build.query<PreviewInviteApiResponse, PreviewInviteApiArg>(
        {
          query: (queryArg) => ({ url: `/invites/${queryArg.code}` }),
          providesTags: ["Previews"],
        },
      ),
      acceptInvite: build.mutation<AcceptInviteApiResponse, AcceptInviteApiArg>(
        {
          query: (queryArg) => ({
            url: `/invites/${queryArg.code}/accept`,
            method: "POST",
            body: queryArg.joinRequest,
          }),
          invalidatesTags: ["Invites", "Rooms", "ReceivedInvites"],
        },
      ),
      getRoomMap: build.query<GetRoomMapApiResponse, GetRoomMapApiArg>({
        query: (queryArg) => ({ url: `/rooms/${queryArg.roomId}/map` }),
        providesTags: ["Map"],
      }),
      setLocationMode: build.mutation<
        SetLocationModeApiResponse,
        SetLocationModeApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/location-mode`,
          method: "PUT",
          body: queryArg.locationModeUpdate,
        }),
        invalidatesTags: ["Map"],
      }),
      createMeetPin: build.mutation<
        CreateMeetPinApiResponse,
        CreateMeetPinApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/meet-pins`,
          method: "POST",
          body: queryArg.newMeetPin,
        }),
        invalidatesTags: ["Map"],
      }),
      createEncryptedMeetPin: build.mutation<
        CreateEncryptedMeetPinApiResponse,
        CreateEncryptedMeetPinApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/encrypted-meet-pins`,
          method: "POST",
          body: queryArg.encryptedContent,
        }),
        invalidatesTags: ["Map"],
      }),
      deleteMeetPin: build.mutation<
        DeleteMeetPinApiResponse,
        DeleteMeetPinApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/meet-pins/${queryArg.pinId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Map"],
      }),
      setSitePlan: build.mutation<SetSitePlanApiResponse, SetSitePlanApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/site-plan`,
          method: "PUT",
          body: queryArg.sitePlanUpdate,
        }),
        invalidatesTags: ["Map"],
      }),
      deleteSitePlan: build.mutation<
        DeleteSitePlanApiResponse,
        DeleteSitePlanApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/site-plan`,
          method: "DELETE",
        }),
        invalidatesTags: ["Map"],
      }),
      setEncryptedSitePlan: build.mutation<
        SetEncryptedSitePlanApiResponse,
        SetEncryptedSitePlanApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/encrypted-site-plan`,
          method: "PUT",
          body: queryArg.encryptedSitePlanUpdate,
        }),
        invalidatesTags: ["Map"],
      }),
      createSitePoint: build.mutation<
        CreateSitePointApiResponse,
        CreateSitePointApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/site-points`,
          method: "POST",
          body: queryArg.newSitePoint,
          params: {
            replacedPointId: queryArg.replacedPointId,
          },
        }),
        invalidatesTags: ["Map"],
      }),
      createEncryptedSitePoint: build.mutation<
        CreateEncryptedSitePointApiResponse,
        CreateEncryptedSitePointApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/encrypted-site-points`,
          method: "POST",
          body: queryArg.encryptedContent,
          params: {
            replacedPointId: queryArg.replacedPointId,
          },
        }),
        invalidatesTags: ["Map"],
      }),
      deleteSitePoint: build.mutation<
        DeleteSitePointApiResponse,
        DeleteSitePointApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/site-points/${queryArg.pointId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Map"],
      }),
      listMembers: build.query<ListMembersApiResponse, ListMembersApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/members`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
            status: queryArg.status,
          },
        }),
        providesTags: ["Members"],
      }),
      leaveRoom: build.mutation<LeaveRoomApiResponse, LeaveRoomApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/leave`,
          method: "POST",
        }),
        invalidatesTags: ["Rooms"],
      }),
      transferOwnership: build.mutation<
        TransferOwnershipApiResponse,
        TransferOwnershipApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/transfer`,
          method: "POST",
          body: queryArg.ownershipTransfer,
        }),
        invalidatesTags: ["Rooms", "Members"],
      }),
      syncChat: build.query<SyncChatApiResponse, SyncChatApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/chat`,
          params: {
            lastEventId: queryArg.lastEventId,
          },
        }),
        providesTags: ["Messages"],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            direction: queryArg.direction,
            since: queryArg.since,
            category: queryArg.category,
            fromSequence: queryArg.fromSequence,
            query: queryArg.query,
          },
        }),
        providesTags: ["Messages"],
      }),
      getMessage: build.query<GetMessageApiResponse, GetMessageApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/messages/${queryArg.messageId}`,
        }),
        providesTags: ["Messages"],
      }),
      listReactions: build.query<ListReactionsApiResponse, ListReactionsApiArg>(
        {
          query: (queryArg) => ({
            url: `/rooms/${queryArg.roomId}/messages/${queryArg.messageId}/reactions`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["Reactions"],
        },
      ),
      listReaders: build.query<ListReadersApiResponse, ListReadersApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/messages/${queryArg.messageId}/readers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Readers"],
      }),
      moderateMember: build.mutation<
        ModerateMemberApiResponse,
        ModerateMemberApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/moderation`,
          method: "POST",
          body: queryArg.moderationRequest,
        }),
        invalidatesTags: ["Members"],
      }),
      listModerationLog: build.query<
        ListModerationLogApiResponse,
        ListModerationLogApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/moderation`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Members"],
      }),
      admitAll: build.mutation<AdmitAllApiResponse, AdmitAllApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/moderation/admit-all`,
          method: "POST",
        }),
        invalidatesTags: ["Members"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: () => ({ url: `/notifications` }),
        providesTags: ["Notifications"],
      }),
      listNotificationLevels: build.query<
        ListNotificationLevelsApiResponse,
        ListNotificationLevelsApiArg
      >({
        query: () => ({ url: `/notification-levels` }),
        providesTags: ["NotificationLevels"],
      }),
      setNotificationLevel: build.mutation<
        SetNotificationLevelApiResponse,
        SetNotificationLevelApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/notification-level`,
          method: "PUT",
          body: queryArg.notificationLevelUpdate,
        }),
        invalidatesTags: ["NotificationLevels"],
      }),
      listRecordings: build.query<
        ListRecordingsApiResponse,
        ListRecordingsApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Recordings"],
      }),
      startRecording: build.mutation<
        StartRecordingApiResponse,
        StartRecordingApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings`,
          method: "POST",
        }),
        invalidatesTags: ["Recordings"],
      }),
      stopRecording: build.mutation<
        StopRecordingApiResponse,
        StopRecordingApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/stop`,
          method: "POST",
        }),
        invalidatesTags: ["Recordings"],
      }),
      getRecording: build.query<GetRecordingApiResponse, GetRecordingApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/${queryArg.recordingId}`,
        }),
        providesTags: ["Recordings"],
      }),
      deleteRecording: build.mutation<
        DeleteRecordingApiResponse,
        DeleteRecordingApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/${queryArg.recordingId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Recordings"],
      }),
      downloadRecordingAudio: build.query<
        DownloadRecordingAudioApiResponse,
        DownloadRecordingAudioApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/${queryArg.recordingId}/audio.m4a`,
        }),
        providesTags: ["Recordings"],
      }),
      retryRecording: build.mutation<
        RetryRecordingApiResponse,
        RetryRecordingApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/${queryArg.recordingId}/retry`,
          method: "POST",
        }),
        invalidatesTags: ["Recordings"],
      }),
      translateRecording: build.mutation<
        TranslateRecordingApiResponse,
        TranslateRecordingApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/${queryArg.recordingId}/translations/${queryArg.language}`,
          method: "PUT",
        }),
        invalidatesTags: ["Recordings"],
      }),
      issueShareLink: build.mutation<
        IssueShareLinkApiResponse,
        IssueShareLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/${queryArg.recordingId}/share-link`,
          method: "POST",
        }),
        invalidatesTags: ["Recordings"],
      }),
      revokeShareLink: build.mutation<
        RevokeShareLinkApiResponse,
        RevokeShareLinkApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/${queryArg.recordingId}/share-link`,
          method: "DELETE",
        }),
        invalidatesTags: ["Recordings"],
      }),
      getRecordingExport: build.query<
        GetRecordingExportApiResponse,
        GetRecordingExportApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/${queryArg.recordingId}/export`,
        }),
        providesTags: ["Recordings"],
      }),
      downloadRecordingExport: build.query<
        DownloadRecordingExportApiResponse,
        DownloadRecordingExportApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/recordings/${queryArg.recordingId}/export/${queryArg.verificationHash}`,
        }),
        providesTags: ["Recordings"],
      }),
      listReplayTurns: build.query<
        ListReplayTurnsApiResponse,
        ListReplayTurnsApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/turns`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            turnId: queryArg.turnId,
          },
        }),
        providesTags: ["Replay"],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: (queryArg) => ({
            url: `/rooms/${queryArg.roomId}/reports`,
            method: "POST",
            body: queryArg.newReport,
          }),
          invalidatesTags: ["Reports"],
        },
      ),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/reports`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Reports", "Members"],
      }),
      resolveReport: build.mutation<
        ResolveReportApiResponse,
        ResolveReportApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/reports/${queryArg.reportId}/resolve`,
          method: "POST",
        }),
        invalidatesTags: ["Reports"],
      }),
      listPolls: build.query<ListPollsApiResponse, ListPollsApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/polls`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Polls"],
      }),
      createPoll: build.mutation<CreatePollApiResponse, CreatePollApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/polls`,
          method: "POST",
          body: queryArg.newPoll,
        }),
        invalidatesTags: ["Polls"],
      }),
      closePoll: build.mutation<ClosePollApiResponse, ClosePollApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/polls/${queryArg.pollId}/close`,
          method: "POST",
        }),
        invalidatesTags: ["Polls"],
      }),
      deletePoll: build.mutation<DeletePollApiResponse, DeletePollApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/polls/${queryArg.pollId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Polls"],
      }),
      getLeaderboard: build.query<
        GetLeaderboardApiResponse,
        GetLeaderboardApiArg
      >({
        query: (queryArg) => ({ url: `/rooms/${queryArg.roomId}/leaderboard` }),
        providesTags: ["Leaderboard"],
      }),
      resetLeaderboard: build.mutation<
        ResetLeaderboardApiResponse,
        ResetLeaderboardApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/leaderboard`,
          method: "DELETE",
        }),
        invalidatesTags: ["Leaderboard"],
      }),
      listQuestions: build.query<ListQuestionsApiResponse, ListQuestionsApiArg>(
        {
          query: (queryArg) => ({
            url: `/rooms/${queryArg.roomId}/questions`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
              sort: queryArg.sort,
            },
          }),
          providesTags: ["Questions"],
        },
      ),
      askQuestion: build.mutation<AskQuestionApiResponse, AskQuestionApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/questions`,
          method: "POST",
          body: queryArg.newQuestion,
        }),
        invalidatesTags: ["Questions"],
      }),
      updateQuestion: build.mutation<
        UpdateQuestionApiResponse,
        UpdateQuestionApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/questions/${queryArg.questionId}`,
          method: "PATCH",
          body: queryArg.questionUpdate,
        }),
        invalidatesTags: ["Questions"],
      }),
      deleteQuestion: build.mutation<
        DeleteQuestionApiResponse,
        DeleteQuestionApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/questions/${queryArg.questionId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Questions"],
      }),
      listRooms: build.query<ListRoomsApiResponse, ListRoomsApiArg>({
        query: (queryArg) => ({
          url: `/rooms`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["Rooms"],
      }),
      createRoom: build.mutation<CreateRoomApiResponse, CreateRoomApiArg>({
        query: (queryArg) => ({
          url: `/rooms`,
          method: "POST",
          body: queryArg.newRoom,
        }),
        invalidatesTags: ["Rooms"],
      }),
      searchRooms: build.query<SearchRoomsApiResponse, SearchRoomsApiArg>({
        query: (queryArg) => ({
          url: `/rooms/search`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            query: queryArg.query,
          },
        }),
        providesTags: ["Rooms"],
      }),
      previewPublicRoom: build.query<
        PreviewPublicRoomApiResponse,
        PreviewPublicRoomApiArg
      >({
        query: (queryArg) => ({ url: `/rooms/${queryArg.roomId}/preview` }),
        providesTags: ["Previews"],
      }),
      joinPublicRoom: build.mutation<
        JoinPublicRoomApiResponse,
        JoinPublicRoomApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/join`,
          method: "POST",
          body: queryArg.joinRequest,
        }),
        invalidatesTags: ["Rooms", "ReceivedInvites"],
      }),
      getRoom: build.query<GetRoomApiResponse, GetRoomApiArg>({
        query: (queryArg) => ({ url: `/rooms/${queryArg.roomId}` }),
        providesTags: ["Rooms"],
      }),
      updateRoom: build.mutation<UpdateRoomApiResponse, UpdateRoomApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}`,
          method: "PATCH",
          body: queryArg.roomUpdate,
        }),
        invalidatesTags: ["Rooms"],
      }),
      deleteRoom: build.mutation<DeleteRoomApiResponse, DeleteRoomApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Rooms"],
      }),
      listScheduledEvents: build.query<
        ListScheduledEventsApiResponse,
        ListScheduledEventsApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/events`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            period: queryArg.period,
          },
        }),
        providesTags: ["ScheduledEvents"],
      }),
      createScheduledEvent: build.mutation<
        CreateScheduledEventApiResponse,
        CreateScheduledEventApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/events`,
          method: "POST",
          body: queryArg.scheduledEventInput,
        }),
        invalidatesTags: ["ScheduledEvents"],
      }),
      updateScheduledEvent: build.mutation<
        UpdateScheduledEventApiResponse,
        UpdateScheduledEventApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/events/${queryArg.eventId}`,
          method: "PUT",
          body: queryArg.scheduledEventInput,
        }),
        invalidatesTags: ["ScheduledEvents"],
      }),
      cancelScheduledEvent: build.mutation<
        CancelScheduledEventApiResponse,
        CancelScheduledEventApiArg
      >({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/events/${queryArg.eventId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["ScheduledEvents"],
      }),
      setRsvp: build.mutation<SetRsvpApiResponse, SetRsvpApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/events/${queryArg.eventId}/rsvp`,
          method: "PUT",
          body: queryArg.rsvpInput,
        }),
        invalidatesTags: ["ScheduledEvents"],
      }),
      listRsvps: build.query<ListRsvpsApiResponse, ListRsvpsApiArg>({
        query: (queryArg) => ({
          url: `/rooms/${queryArg.roomId}/events/${queryArg.eventId}/rsvps`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["ScheduledEvents"],
      }),
      getStreetMap: build.query<GetStreetMapApiResponse, GetStreetMapApiArg>({
        query: () => ({ url: `/street-map` }),
        providesTags: ["StreetMap"],
      }),
      downloadStreetImage: build.query<
        DownloadStreetImageApiResponse,
        DownloadStreetImageApiArg
      >({
        query: (queryArg) => ({
          url: `/street-map/images/${queryArg.scheme}/${queryArg.zoom}/${queryArg.column}/${queryArg.row}`,
        }),
        providesTags: ["StreetMap"],
      }),
      getStreetLabels: build.query<
        GetStreetLabelsApiResponse,
        GetStreetLabelsApiArg
      >({
        query: (queryArg) => ({
          url: `/street-map/labels/${queryArg.zoom}/${queryArg.column}/${queryArg.row}`,
        }),
        providesTags: ["StreetMap"],
      }),
      synchronize: build.mutation<SynchronizeApiResponse, SynchronizeApiArg>({
        query: (queryArg) => ({
          url: `/sync`,
          method: "POST",
          body: queryArg.syncCursors,
        }),
        invalidatesTags: ["Sync"],
      }),
      getUsage: build.query<GetUsageApiResponse, GetUsageApiArg>({
        query: () => ({ url: `/me/usage` }),
        providesTags: ["Usage"],
      }),
      deleteLargeMessage: build.mutation<
        DeleteLargeMessageApiResponse,
        DeleteLargeMessageApiArg
      >({
        query: (queryArg) => ({
          url: `/me/usage/messages/${queryArg.messageId}`,
          method: "DELETE",
        }),
        invalidatesTags: ["Usage"],
      }),
      getMe: build.query<GetMeApiResponse, GetMeApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["Me"],
      }),
      updateMe: build.mutation<UpdateMeApiResponse, UpdateMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.userUpdate,
        }),
        invalidatesTags: ["Me"],
      }),
      deleteMe: build.mutation<DeleteMeApiResponse, DeleteMeApiArg>({
        query: (queryArg) => ({
          url: `/me`,
          method: "DELETE",
          params: {
            deleteMessages: queryArg.deleteMessages,
          },
        }),
        invalidatesTags: ["Me"],
      }),
      openRealtime: build.query<OpenRealtimeApiResponse, OpenRealtimeApiArg>({
        query: (queryArg) => ({ url: `/realtime`, body: queryArg.clientEvent }),
        providesTags: ["Realtime"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as api };
export type GetAiProviderApiResponse = /** status 200 Success */ AiProvider;
export type GetAiProviderApiArg = void;
export type RetryAssistantQuestionApiResponse = unknown;
export type RetryAssistantQuestionApiArg = {
  roomId: string;
  messageId: string;
};
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequest: CodeRequest;
};
export type VerifyCodeApiResponse = /** status 200 Success */ Session;
export type VerifyCodeApiArg = {
  credentials: Credentials;
};
export type DeleteSessionApiResponse = unknown;
export type DeleteSessionApiArg = void;
export type GetBillingOverviewApiResponse =
  /** status 200 Success */ BillingOverview;
export type GetBillingOverviewApiArg = void;
export type VerifyPurchaseApiResponse = /** status 200 Success */ User;
export type VerifyPurchaseApiArg = {
  purchaseReceipt: PurchaseReceipt;
};
export type ReceiveAppStoreNotificationApiResponse = unknown;
export type ReceiveAppStoreNotificationApiArg = {
  appStoreNotification: AppStoreNotification;
};
export type ReceivePlayStoreNotificationApiResponse = unknown;
export type ReceivePlayStoreNotificationApiArg = {
  playStoreNotification: PlayStoreNotification;
};
export type ListBlockedUsersApiResponse =
  /** status 200 Success */ BlockedUserPage;
export type ListBlockedUsersApiArg = {
  cursor?: string;
  limit?: number;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  blockedId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  blockedId: string;
};
export type OpenDirectRoomApiResponse = /** status 200 Success */ Room;
export type OpenDirectRoomApiArg = {
  peerId: string;
};
export type SendAlertApiResponse = unknown;
export type SendAlertApiArg = {
  roomId: string;
};
export type MarkAlertSeenApiResponse = unknown;
export type MarkAlertSeenApiArg = {
  /** The notification's id. */
  alertId: string;
};
export type ListEmergenciesApiResponse =
  /** status 200 Success */ EmergencyPage;
export type ListEmergenciesApiArg = void;
export type RaiseEmergencyApiResponse = /** status 201 Success */ Emergency;
export type RaiseEmergencyApiArg = {
  roomId: string;
};
export type SetEmergencyPositionApiResponse = unknown;
export type SetEmergencyPositionApiArg = {
  roomId: string;
  emergencyId: string;
  emergencyPosition: EmergencyPosition;
};
export type SetEncryptedEmergencyPositionApiResponse = unknown;
export type SetEncryptedEmergencyPositionApiArg = {
  roomId: string;
  emergencyId: string;
  encryptedContent: EncryptedContent;
};
export type ClearEmergencyApiResponse = unknown;
export type ClearEmergencyApiArg = {
  roomId: string;
  emergencyId: string;
};
export type SetIdentityKeyApiResponse = unknown;
export type SetIdentityKeyApiArg = {
  identityKeyUpdate: IdentityKeyUpdate;
};
export type GetRoomKeysApiResponse = /** status 200 Success */ RoomKeys;
export type GetRoomKeysApiArg = {
  roomId: string;
  afterEpoch?: number;
};
export type DistributeRoomKeyApiResponse = unknown;
export type DistributeRoomKeyApiArg = {
  roomId: string;
  keyDistribution: KeyDistribution;
};
export type SetKeyGrantApiResponse = unknown;
export type SetKeyGrantApiArg = {
  roomId: string;
  itemId: string;
  encryptedContent: EncryptedContent;
};
export type UploadFileApiResponse = /** status 201 Success */ MediaFile;
export type UploadFileApiArg = {
  body: {
    file: Blob;
  };
};
export type CheckUploadApiResponse = unknown;
export type CheckUploadApiArg = {
  sizeBytes: number;
};
export type DownloadFileApiResponse = /** status 200 Success */ Blob;
export type DownloadFileApiArg = {
  fileId: string;
};
export type DownloadThumbnailApiResponse = /** status 200 Success */ Blob;
export type DownloadThumbnailApiArg = {
  fileId: string;
};
export type GetHealthApiResponse = /** status 200 Success */ {
  status: "ok";
};
export type GetHealthApiArg = void;
export type CreateInviteApiResponse = /** status 201 Success */ Invite;
export type CreateInviteApiArg = {
  roomId: string;
  newInvite: NewInvite;
};
export type ListInvitesApiResponse = /** status 200 Success */ InvitePage;
export type ListInvitesApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
};
export type EnsurePersonalInviteApiResponse = /** status 200 Success */ Invite;
export type EnsurePersonalInviteApiArg = {
  roomId: string;
};
export type RevokeInviteApiResponse = unknown;
export type RevokeInviteApiArg = {
  roomId: string;
  inviteId: string;
};
export type ListContactsApiResponse = /** status 200 Success */ ContactPage;
export type ListContactsApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
  /** Words of the name, in any case and order. */
  query?: string;
  /** Restricts the list to one of the user's rooms. */
  sourceRoomId?: string;
};
export type InviteContactsApiResponse = unknown;
export type InviteContactsApiArg = {
  roomId: string;
  invitees: Invitees;
};
export type ListReceivedInvitesApiResponse =
  /** status 200 Success */ ReceivedInvitePage;
export type ListReceivedInvitesApiArg = void;
export type DeclineInviteApiResponse = unknown;
export type DeclineInviteApiArg = {
  /** Case, spaces and hyphens are ignored. */
  code: string;
};
export type PreviewInviteApiResponse = /** status 200 Success */ RoomPreview;
export type PreviewInviteApiArg = {
  /** Case, spaces and hyphens are ignored. */
  code: string;
};
export type AcceptInviteApiResponse = /** status 200 Success */ Membership;
export type AcceptInviteApiArg = {
  /** Case, spaces and hyphens are ignored. */
  code: string;
  joinRequest: JoinRequest;
};
export type GetRoomMapApiResponse = /** status 200 Success */ RoomMap;
export type GetRoomMapApiArg = {
  roomId: string;
};
export type SetLocationModeApiResponse = /** status 200 Success */ Membership;
export type SetLocationModeApiArg = {
  roomId: string;
  locationModeUpdate: LocationModeUpdate;
};
export type CreateMeetPinApiResponse =
  /** status 201 Success */ MeetPin | EncryptedMeetPin;
export type CreateMeetPinApiArg = {
  roomId: string;
  newMeetPin: NewMeetPin;
};
export type CreateEncryptedMeetPinApiResponse =
  /** status 201 Success */ MeetPin | EncryptedMeetPin;
export type CreateEncryptedMeetPinApiArg = {
  roomId: string;
  encryptedContent: EncryptedContent;
};
export type DeleteMeetPinApiResponse = unknown;
export type DeleteMeetPinApiArg = {
  roomId: string;
  pinId: string;
};
export type SetSitePlanApiResponse = /** status 200 Success */ Site;
export type SetSitePlanApiArg = {
  roomId: string;
  sitePlanUpdate: SitePlanUpdate;
};
export type DeleteSitePlanApiResponse = /** status 200 Success */ Site;
export type DeleteSitePlanApiArg = {
  roomId: string;
};
export type SetEncryptedSitePlanApiResponse = /** status 200 Success */ Site;
export type SetEncryptedSitePlanApiArg = {
  roomId: string;
  encryptedSitePlanUpdate: EncryptedSitePlanUpdate;
};
export type CreateSitePointApiResponse = /** status 201 Success */ Site;
export type CreateSitePointApiArg = {
  roomId: string;
  /** A point to remove in the same transaction. */
  replacedPointId?: string;
  newSitePoint: NewSitePoint;
};
export type CreateEncryptedSitePointApiResponse =
  /** status 201 Success */ Site;
export type CreateEncryptedSitePointApiArg = {
  roomId: string;
  /** A point to remove in the same transaction. */
  replacedPointId?: string;
  encryptedContent: EncryptedContent;
};
export type DeleteSitePointApiResponse = /** status 200 Success */ Site;
export type DeleteSitePointApiArg = {
  roomId: string;
  pointId: string;
};
export type ListMembersApiResponse = /** status 200 Success */ MemberPage;
export type ListMembersApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
  /** Words of the name, in any case and order. */
  query?: string;
  status?: "waiting" | "active" | "banned";
};
export type LeaveRoomApiResponse = unknown;
export type LeaveRoomApiArg = {
  roomId: string;
};
export type TransferOwnershipApiResponse = /** status 200 Success */ Room;
export type TransferOwnershipApiArg = {
  roomId: string;
  ownershipTransfer: OwnershipTransfer;
};
export type SyncChatApiResponse = /** status 200 Success */ ChatSync;
export type SyncChatApiArg = {
  roomId: string;
  lastEventId?: number;
};
export type ListMessagesApiResponse = /** status 200 Success */ MessagePage;
export type ListMessagesApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
  direction?: "older" | "newer";
  /** Omits the messages from before the caller joined. */
  since?: "joining";
  /** Only messages with photos or videos, with other files, or with text that resembles a link. Every attachment of an encrypted room counts as a file. */
  category?: "photos" | "files" | "links";
  /** Exclusive. `cursor` overrides it. */
  fromSequence?: number;
  /** Words, or their beginnings, to search for. */
  query?: string;
};
export type GetMessageApiResponse = /** status 200 Success */ Message;
export type GetMessageApiArg = {
  roomId: string;
  messageId: string;
};
export type ListReactionsApiResponse = /** status 200 Success */ ReactionPage;
export type ListReactionsApiArg = {
  roomId: string;
  messageId: string;
  cursor?: string;
  limit?: number;
};
export type ListReadersApiResponse = /** status 200 Success */ ReaderPage;
export type ListReadersApiArg = {
  roomId: string;
  messageId: string;
  cursor?: string;
  limit?: number;
};
export type ModerateMemberApiResponse = /** status 200 Success */ Membership;
export type ModerateMemberApiArg = {
  roomId: string;
  moderationRequest: ModerationRequest;
};
export type ListModerationLogApiResponse =
  /** status 200 Success */ ModerationLogPage;
export type ListModerationLogApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
};
export type AdmitAllApiResponse = /** status 200 Success */ AdmissionResult;
export type AdmitAllApiArg = {
  roomId: string;
};
export type ListNotificationsApiResponse =
  /** status 200 Success */ NotificationPage;
export type ListNotificationsApiArg = void;
export type ListNotificationLevelsApiResponse =
  /** status 200 Success */ NotificationLevelPage;
export type ListNotificationLevelsApiArg = void;
export type SetNotificationLevelApiResponse = unknown;
export type SetNotificationLevelApiArg = {
  roomId: string;
  notificationLevelUpdate: NotificationLevelUpdate;
};
export type ListRecordingsApiResponse = /** status 200 Success */ RecordingPage;
export type ListRecordingsApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
};
export type StartRecordingApiResponse =
  /** status 201 Success */ RecordingListItem;
export type StartRecordingApiArg = {
  roomId: string;
};
export type StopRecordingApiResponse = unknown;
export type StopRecordingApiArg = {
  roomId: string;
};
export type GetRecordingApiResponse = /** status 200 Success */ Recording;
export type GetRecordingApiArg = {
  roomId: string;
  recordingId: string;
};
export type DeleteRecordingApiResponse = unknown;
export type DeleteRecordingApiArg = {
  roomId: string;
  recordingId: string;
};
export type DownloadRecordingAudioApiResponse = /** status 200 Success */ Blob;
export type DownloadRecordingAudioApiArg = {
  roomId: string;
  recordingId: string;
};
export type RetryRecordingApiResponse = unknown;
export type RetryRecordingApiArg = {
  roomId: string;
  recordingId: string;
};
export type TranslateRecordingApiResponse = unknown;
export type TranslateRecordingApiArg = {
  roomId: string;
  recordingId: string;
  language: Language;
};
export type IssueShareLinkApiResponse = /** status 201 Success */ ShareLink;
export type IssueShareLinkApiArg = {
  roomId: string;
  recordingId: string;
};
export type RevokeShareLinkApiResponse = unknown;
export type RevokeShareLinkApiArg = {
  roomId: string;
  recordingId: string;
};
export type GetRecordingExportApiResponse =
  /** status 200 Success */ RecordingExport;
export type GetRecordingExportApiArg = {
  roomId: string;
  recordingId: string;
};
export type DownloadRecordingExportApiResponse = /** status 200 Success */ Blob;
export type DownloadRecordingExportApiArg = {
  roomId: string;
  recordingId: string;
  /** The SHA-256 hash of the signed manifest. */
  verificationHash: string;
};
export type ListReplayTurnsApiResponse =
  /** status 200 Success */ ReplayTurnPage;
export type ListReplayTurnsApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
  /** Lists only this turn. */
  turnId?: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  roomId: string;
  newReport: NewReport;
};
export type ListReportsApiResponse = /** status 200 Success */ ReportPage;
export type ListReportsApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
};
export type ResolveReportApiResponse = unknown;
export type ResolveReportApiArg = {
  roomId: string;
  reportId: string;
};
export type ListPollsApiResponse = /** status 200 Success */ PollPage;
export type ListPollsApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
};
export type CreatePollApiResponse = /** status 201 Success */ Poll;
export type CreatePollApiArg = {
  roomId: string;
  newPoll: NewPoll;
};
export type ClosePollApiResponse = unknown;
export type ClosePollApiArg = {
  roomId: string;
  pollId: string;
};
export type DeletePollApiResponse = unknown;
export type DeletePollApiArg = {
  roomId: string;
  pollId: string;
};
export type GetLeaderboardApiResponse = /** status 200 Success */ Leaderboard;
export type GetLeaderboardApiArg = {
  roomId: string;
};
export type ResetLeaderboardApiResponse = unknown;
export type ResetLeaderboardApiArg = {
  roomId: string;
};
export type ListQuestionsApiResponse = /** status 200 Success */ QuestionPage;
export type ListQuestionsApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
  sort?: QuestionSort;
};
export type AskQuestionApiResponse = /** status 201 Success */ Question;
export type AskQuestionApiArg = {
  roomId: string;
  newQuestion: NewQuestion;
};
export type UpdateQuestionApiResponse = unknown;
export type UpdateQuestionApiArg = {
  roomId: string;
  questionId: string;
  questionUpdate: QuestionUpdate;
};
export type DeleteQuestionApiResponse = unknown;
export type DeleteQuestionApiArg = {
  roomId: string;
  questionId: string;
};
export type ListRoomsApiResponse = /** status 200 Success */ RoomPage;
export type ListRoomsApiArg = {
  cursor?: string;
  limit?: number;
};
export type CreateRoomApiResponse = /** status 201 Success */ Room;
export type CreateRoomApiArg = {
  newRoom: NewRoom;
};
export type SearchRoomsApiResponse = /** status 200 Success */ RoomPreviewPage;
export type SearchRoomsApiArg = {
  cursor?: string;
  limit?: number;
  /** Words of the name, in any case and order. */
  query?: string;
};
export type PreviewPublicRoomApiResponse =
  /** status 200 Success */ RoomPreview;
export type PreviewPublicRoomApiArg = {
  roomId: string;
};
export type JoinPublicRoomApiResponse = /** status 200 Success */ Membership;
export type JoinPublicRoomApiArg = {
  roomId: string;
  joinRequest: JoinRequest;
};
export type GetRoomApiResponse = /** status 200 Success */ Room;
export type GetRoomApiArg = {
  roomId: string;
};
export type UpdateRoomApiResponse = /** status 200 Success */ Room;
export type UpdateRoomApiArg = {
  roomId: string;
  roomUpdate: RoomUpdate;
};
export type DeleteRoomApiResponse = unknown;
export type DeleteRoomApiArg = {
  roomId: string;
};
export type ListScheduledEventsApiResponse =
  /** status 200 Success */ ScheduledEventPage;
export type ListScheduledEventsApiArg = {
  roomId: string;
  cursor?: string;
  limit?: number;
  period?: EventPeriod;
};
export type CreateScheduledEventApiResponse =
  /** status 201 Success */ ScheduledEvent;
export type CreateScheduledEventApiArg = {
  roomId: string;
  scheduledEventInput: ScheduledEventInput;
};
export type UpdateScheduledEventApiResponse = unknown;
export type UpdateScheduledEventApiArg = {
  roomId: string;
  eventId: string;
  scheduledEventInput: ScheduledEventInput;
};
export type CancelScheduledEventApiResponse = unknown;
export type CancelScheduledEventApiArg = {
  roomId: string;
  eventId: string;
};
export type SetRsvpApiResponse = unknown;
export type SetRsvpApiArg = {
  roomId: string;
  eventId: string;
  rsvpInput: RsvpInput;
};
export type ListRsvpsApiResponse = /** status 200 Success */ RsvpPage;
export type ListRsvpsApiArg = {
  roomId: string;
  eventId: string;
  cursor?: string;
  limit?: number;
};
export type GetStreetMapApiResponse = /** status 200 Success */ StreetMap;
export type GetStreetMapApiArg = void;
export type DownloadStreetImageApiResponse = /** status 200 Success */ Blob;
export type DownloadStreetImageApiArg = {
  zoom: number;
  column: number;
  row: number;
  scheme: "light" | "dark";
};
export type GetStreetLabelsApiResponse = /** status 200 Success */ StreetLabels;
export type GetStreetLabelsApiArg = {
  zoom: number;
  column: number;
  row: number;
};
export type SynchronizeApiResponse = /** status 200 Success */ SyncChanges;
export type SynchronizeApiArg = {
  syncCursors: SyncCursors;
};
export type GetUsageApiResponse = /** status 200 Success */ Usage;
export type GetUsageApiArg = void;
export type DeleteLargeMessageApiResponse = unknown;
export type DeleteLargeMessageApiArg = {
  messageId: string;
};
export type GetMeApiResponse = /** status 200 Success */ User;
export type GetMeApiArg = void;
export type UpdateMeApiResponse = /** status 200 Success */ User;
export type UpdateMeApiArg = {
  userUpdate: UserUpdate;
};
export type DeleteMeApiResponse = unknown;
export type DeleteMeApiArg = {
  deleteMessages?: boolean;
};
export type OpenRealtimeApiResponse =
  /** status 200 A server frame */ ServerEvent;
export type OpenRealtimeApiArg = {
  clientEvent: ClientEvent;
};
export type AiProvider = {
  /** null if the server has no AI endpoint. */
  name: string | null;
};
export type ErrorCode =
  | "invalid_request"
  | "invalid_code"
  | "code_expired"
  | "empty_file"
  | "invalid_image"
  | "invalid_audio"
  | "invalid_document"
  | "invalid_option"
  | "invalid_event_time"
  | "file_unavailable"
  | "invalid_receipt"
  | "name_not_allowed"
  | "unauthenticated"
  | "session_replaced"
  | "account_suspended"
  | "plan_required"
  | "broadcast_lapsed"
  | "forbidden"
  | "banned"
  | "hidden_by_operator"
  | "recently_denied"
  | "no_shared_room"
  | "assistant_unavailable"
  | "password_required"
  | "wrong_password"
  | "not_found"
  | "room_not_found"
  | "invite_not_found"
  | "member_not_found"
  | "purchase_in_use"
  | "channel_busy"
  | "room_full"
  | "call_full"
  | "call_ended"
  | "mode_changed"
  | "not_accepted"
  | "not_in_call"
  | "screen_in_use"
  | "room_in_use"
  | "emergency_open"
  | "not_live"
  | "hand_unavailable"
  | "page_full"
  | "poll_closed"
  | "already_answered"
  | "event_ended"
  | "too_many_pins"
  | "too_many_site_points"
  | "too_many_owned_rooms"
  | "too_many_joined_rooms"
  | "too_many_invites"
  | "too_many_polls"
  | "too_many_events"
  | "new_owner_at_limit"
  | "storage_full"
  | "stale_room_key"
  | "recording_not_ready"
  | "invite_expired"
  | "payload_too_large"
  | "file_too_large"
  | "image_too_large"
  | "message_too_long"
  | "invalid_range"
  | "locked"
  | "rate_limited"
  | "internal"
  | "billing_not_configured"
  | "export_not_configured"
  | "mail_unavailable"
  | "service_unavailable"
  | "store_unavailable"
  | "disk_full";
export type ErrorDetail = {
  code: ErrorCode;
  message: string;
};
export type ErrorResponse = {
  error: ErrorDetail;
};
export type CodeRequest = {
  email: string;
};
export type Tier = "free" | "pro" | "premium";
export type PlanGrant = {
  tier: Tier;
  expiresAt: string;
};
export type TierLimits = {
  maxMembers: number;
  /** 0 when the tier has no podium mode. */
  maxListeners: number;
  /** 0 when the tier has no conference mode. */
  maxConferenceParticipants: number;
  /** null when unlimited. */
  dailyAirtimeSec: number | null;
  maxReplayMinutes: number;
  /** The total size of the uploads of one account. */
  maxStorageBytes: number;
  recordings: boolean;
  ai: boolean;
};
export type InputLimits = {
  displayNameMaxLength: number;
  roomNameMaxLength: number;
  passwordMinLength: number;
  passwordMaxLength: number;
  inviteeMaxCount: number;
  turnLimitMinSec: number;
  turnLimitMaxSec: number;
  turnLimitDefaultSec: number;
  messageMaxLength: number;
  messageMaxAttachmentCount: number;
  pinLabelMaxLength: number;
  uploadMaxBytes: number;
  documentMaxPageCount: number;
  pollQuestionMaxLength: number;
  pollOptionMaxLength: number;
  pollMinOptionCount: number;
  pollMaxOptionCount: number;
  questionMaxLength: number;
  eventTitleMaxLength: number;
  /** Per account, without direct rooms. */
  ownedRoomMaxCount: number;
  /** Per account, with owned and direct rooms. */
  joinedRoomMaxCount: number;
  /** Per creator and room. */
  openInviteMaxCount: number;
  /** Per room. */
  openPollMaxCount: number;
  /** Per room. */
  upcomingEventMaxCount: number;
};
export type User = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  email: string;
  tier: Tier;
  /** A plan from the operator. `tier` is the higher of it and the store subscription. */
  planGrant: PlanGrant | null;
  timeZone: string;
  airtimeTodaySec: number;
  airtimeDate: string;
  airtimeResetsAt: string;
  pttToken: string | null;
  pushToken: string | null;
  identityKey: string | null;
  /** null until the user has answered. */
  aiConsent: boolean | null;
  createdAt: string;
  limits: TierLimits;
  inputLimits: InputLimits;
};
export type Session = {
  token: string;
  user: User;
};
export type Credentials = {
  email: string;
  /** Spaces and punctuation are ignored. */
  code: string;
};
export type Plan = {
  tier: Tier;
  limits: TierLimits;
};
export type StoreName = "app_store" | "play_store";
export type Subscription = {
  store: StoreName;
  tier: Tier;
  willRenew: boolean;
  expiresAt: string;
};
export type BillingOverview = {
  /** From the lowest tier to the highest. */
  plans: Plan[];
  /** The user's highest active one. */
  subscription: Subscription | null;
};
export type PurchaseReceipt = {
  store: StoreName;
  /** A signed StoreKit 2 transaction, or a Google Play purchase token. */
  receipt: string;
};
export type AppStoreNotification = {
  signedPayload: string;
};
export type PlayStoreNotification = {
  message: {
    data: string;
  };
};
export type Profile = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
};
export type BlockedUserPage = {
  items: Profile[];
  nextCursor: string | null;
};
export type RoomMode = "walkie" | "podium" | "conference";
export type RoomColor =
  "teal" | "blue" | "indigo" | "violet" | "plum" | "pink" | "olive" | "slate";
export type RoomIconName =
  | "megaphone"
  | "music"
  | "shield"
  | "medical"
  | "wrench"
  | "truck"
  | "food"
  | "tent"
  | "bike"
  | "mountain"
  | "house";
export type ReplayMinutes = 0 | 15 | 720;
export type RoomState = "idle" | "live" | "ended";
export type Role =
  "host" | "cohost" | "presenter" | "guest" | "member" | "listener";
export type MembershipStatus = "waiting" | "active" | "banned" | "removed";
export type LocationMode = "off" | "approx" | "exact";
export type Membership = {
  roomId: string;
  userId: string;
  role: Role;
  status: MembershipStatus;
  mutedByHost: boolean;
  locationMode: LocationMode;
  /** When `locationMode` returns to off, if it has an end. */
  locationExpiresAt: string | null;
  lastReadMessageId: string | null;
  joinedAt: string;
};
export type Permission =
  | "view"
  | "editRoom"
  | "deleteRoom"
  | "transferOwnership"
  | "invite"
  | "manageInvites"
  | "moderate"
  | "speak"
  | "replay"
  | "chat"
  | "pinMessage"
  | "present"
  | "controlBroadcast"
  | "createEngagement"
  | "useMap"
  | "record"
  | "alert"
  | "takeOver"
  | "raiseEmergency";
export type Room = {
  id: string;
  name: string;
  mode: RoomMode;
  color: RoomColor;
  /** null selects the icon of `mode`. */
  icon: RoomIconName | null;
  ownerId: string;
  /** The other person of a direct room, who gives it its name. */
  peer: Profile | null;
  hidden: boolean;
  hasPassword: boolean;
  encrypted: boolean;
  waitingRoom: boolean;
  messageTtlSec: number | null;
  turnLimitSec: number;
  replayMinutes: ReplayMinutes;
  /** The hosts' setting. */
  emergencyEnabled: boolean;
  /** `emergencyEnabled`, in a hidden walkie room that is not a direct room. */
  allowsEmergencies: boolean;
  /** The hosts' setting. */
  aiEnabled: boolean;
  /** `aiEnabled`, in an unencrypted room whose plan includes AI. */
  usesAi: boolean;
  /** Set while the room is recorded. */
  recordingStartedAt: string | null;
  maxMembers: number;
  /** Active memberships, podium listeners included. */
  memberCount: number;
  state: RoomState;
  /** People in the room's audio, without a podium's stage. */
  listenerCount: number;
  splashStartUrl: string | null;
  splashEndUrl: string | null;
  splashMusicUrl: string | null;
  splashMusicName: string | null;
  createdAt: string;
  limits: TierLimits;
  membership: Membership;
  permissions: Permission[];
  /** The values of `state` in which the user may send audio or video */
  sendStates: RoomState[];
};
export type EmergencyPositionOutput = {
  lat: number;
  lng: number;
  accuracyM: number;
};
export type Emergency = {
  id: string;
  roomId: string;
  sender: Profile;
  /** null until the sender's phone has measured it. An envelope in an encrypted room. */
  position:
    | (
        | EmergencyPositionOutput
        | {
            envelope: string;
          }
      )
    | null;
  createdAt: string;
};
export type EmergencyPage = {
  items: Emergency[];
  nextCursor: string | null;
};
export type EmergencyPosition = {
  lat: number;
  lng: number;
  accuracyM: number;
};
export type EncryptedContent = {
  envelope: string;
  /** The epoch of the envelope. Refused with `stale_room_key` unless its key is the current one. */
  keyEpoch: number;
};
export type IdentityKeyUpdate = {
  /** The Ed25519 key, then the X25519 key. */
  identityKey: string;
};
export type KeyShare = {
  epoch: number;
  /** The Ed25519 key, then the X25519 key. */
  distributorKey: string;
  rosterHash: string;
  commitment: string;
  signature: string;
  /** 1 if release 1.0 made the key. */
  version: number;
  wrappedKey: string;
};
export type KeyRecipient = {
  /** null for a deleted account. */
  user: Profile | null;
  /** Stands for the user id in the signed roster. */
  userHash: string;
  /** The Ed25519 key, then the X25519 key. */
  identityKey: string;
  /** Whether the key also opens positions and meet pins. */
  hasMapKey: boolean;
  /** The epochs whose roster has this entry, ascending. */
  epochs: number[];
};
export type ReplacedKey = {
  userId: string;
  /** The Ed25519 key, then the X25519 key. */
  identityKey: string;
  lastReadSequence: number;
};
export type GrantableItem = {
  id: string;
  envelope: string;
  grant: string | null;
};
export type RoomKeys = {
  /** The active members who have published an identity key. */
  members: {
    user: Profile;
    /** The Ed25519 key, then the X25519 key. */
    identityKey: string;
    /** Whether the key also opens positions and meet pins. */
    hasMapKey: boolean;
  }[];
  /** 0 before the first distribution. */
  latestEpoch: number;
  /** The latest key was not wrapped to exactly `members`. */
  needsRotation: boolean;
  /** The caller's, after `afterEpoch`, oldest first. */
  shares: KeyShare[];
  /** The rosters of `shares`. */
  recipients: KeyRecipient[];
  replacedKeys: ReplacedKey[];
  grantableItems: GrantableItem[];
  /** The cursor of these keys in a synchronization. */
  version: string;
};
export type KeyDistribution = {
  epoch: number;
  /** The Ed25519 key, then the X25519 key. */
  distributorKey: string;
  rosterHash: string;
  commitment: string;
  signature: string;
  version: 2;
  recipients: {
    userId: string;
    /** The Ed25519 key, then the X25519 key. */
    identityKey: string;
    /** Whether the key also opens positions and meet pins. */
    hasMapKey: boolean;
    wrappedKey: string;
  }[];
};
export type AttachmentRoleOutput =
  | {
      type: "voice";
      durationMs: number;
      waveform: number[];
    }
  | {
      type: "poster";
      /** 0 if unknown. */
      durationMs: number;
    };
export type MediaFile = {
  /** Relative to the server address. */
  url: string;
  mime: string;
  sizeBytes: number;
  name: string;
  thumbnailUrl: string | null;
  width: number | null;
  height: number | null;
  role?: AttachmentRoleOutput;
};
export type Invite = {
  id: string;
  roomId: string;
  code: string;
  url: string;
  expiresAt: string | null;
  maxUses: number | null;
  uses: number;
  revoked: boolean;
  createdAt: string;
};
export type NewInvite = {
  expiresAt?: string | null;
  /** Sets the deadline from the time of creation, and overrides its timestamp. */
  durationSec?: number;
  maxUses?: number | null;
};
export type ListedInvite = {
  id: string;
  roomId: string;
  code: string;
  url: string;
  expiresAt: string | null;
  maxUses: number | null;
  uses: number;
  revoked: boolean;
  createdAt: string;
  creator: Profile | null;
  invitee: Profile | null;
};
export type InvitePage = {
  items: ListedInvite[];
  nextCursor: string | null;
};
export type Contact = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  /** An invite from the user awaits their answer. */
  isInvited: boolean;
};
export type ContactPage = {
  items: Contact[];
  nextCursor: string | null;
};
export type Invitees = {
  userIds: string[];
};
export type RoomPreview = {
  id: string;
  name: string;
  mode: RoomMode;
  color: RoomColor;
  /** null selects the icon of `mode`. */
  icon: RoomIconName | null;
  hidden: boolean;
  hasPassword: boolean;
  encrypted: boolean;
  waitingRoom: boolean;
  /** `aiEnabled`, in an unencrypted room whose plan includes AI. */
  usesAi: boolean;
  /** Set while the room is recorded. */
  recordingStartedAt: string | null;
  state: RoomState;
  /** People in the room's audio, without a podium's stage. */
  listenerCount: number;
  /** Active memberships, podium listeners included. */
  memberCount: number;
  createdAt: string;
  /** The viewer is an active or waiting member. */
  hasJoined: boolean;
};
export type ReceivedInvite = {
  id: string;
  code: string;
  inviter: Profile;
  room: RoomPreview;
  /** The inviter asks for direct talk. */
  isDirect: boolean;
};
export type ReceivedInvitePage = {
  items: ReceivedInvite[];
  nextCursor: string | null;
};
export type JoinRequest = {
  /** 0 to 64 characters (grapheme clusters). */
  password?: string;
};
export type MemberLocation = {
  roomId: string;
  userId: string;
  lat: number;
  lng: number;
  accuracyM: number;
  mode: LocationMode;
  /** When the phone measured the position. */
  updatedAt: string;
  /** When the sharing ends, and maps remove the position. */
  expiresAt: string | null;
};
export type EncryptedLocation = {
  roomId: string;
  userId: string;
  mode: LocationMode;
  /** When the phone measured the position. */
  updatedAt: string;
  /** When the sharing ends, and maps remove the position. */
  expiresAt: string | null;
  envelope: string;
};
export type MeetPin = {
  id: string;
  roomId: string;
  creatorId: string;
  lat: number;
  lng: number;
  label: string;
  createdAt: string;
};
export type EncryptedMeetPin = {
  id: string;
  roomId: string;
  creatorId: string;
  createdAt: string;
  envelope: string;
};
export type PlanPlacementOutput = {
  lat: number;
  lng: number;
  /** The ground length of the image's longer edge. */
  sizeM: number;
  /** Clockwise, around the centre. */
  rotationDeg: number;
};
export type SitePlan = {
  id: string;
  image: MediaFile;
  placement: PlanPlacementOutput;
};
export type EncryptedSitePlan = {
  id: string;
  image: MediaFile;
  envelope: string;
};
export type SitePoint = {
  id: string;
  lat: number;
  lng: number;
  label: string;
};
export type EncryptedSitePoint = {
  id: string;
  envelope: string;
};
export type Site = {
  plan: (SitePlan | EncryptedSitePlan) | null;
  points: (SitePoint | EncryptedSitePoint)[];
};
export type RoomMap = {
  locations: (MemberLocation | EncryptedLocation)[];
  pins: (MeetPin | EncryptedMeetPin)[];
  site: Site;
};
export type LocationModeUpdate = {
  mode: LocationMode;
  /** When sharing ends: by default, and at the latest, in 8 hours. Null shares until it is turned off. */
  expiresAt?: string | null;
};
export type NewMeetPin = {
  lat: number;
  lng: number;
  /** 1 to 60 characters (grapheme clusters). */
  label: string;
};
export type PlanPlacement = {
  lat: number;
  lng: number;
  /** The ground length of the image's longer edge. */
  sizeM: number;
  /** Clockwise, around the centre. */
  rotationDeg: number;
};
export type SitePlanUpdate = {
  /** A new upload, or the current plan's image. */
  imageUrl: string;
  placement: PlanPlacement;
};
export type EncryptedSitePlanUpdate = {
  /** A new upload, or the current plan's image. */
  imageUrl: string;
  envelope: string;
  /** The epoch of the envelope. Refused with `stale_room_key` unless its key is the current one. */
  keyEpoch: number;
};
export type NewSitePoint = {
  lat: number;
  lng: number;
  /** 1 to 60 characters (grapheme clusters). */
  label: string;
};
export type Member = {
  roomId: string;
  userId: string;
  role: Role;
  status: MembershipStatus;
  mutedByHost: boolean;
  locationMode: LocationMode;
  /** When `locationMode` returns to off, if it has an end. */
  locationExpiresAt: string | null;
  lastReadMessageId: string | null;
  joinedAt: string;
  user: Profile;
};
export type MemberPage = {
  items: Member[];
  nextCursor: string | null;
};
export type OwnershipTransfer = {
  targetId: string;
};
export type Quote = {
  id: string;
  /** Orders the room's messages. Not contiguous. */
  sequence: number;
  /** A user id, "assistant", or null for a deleted user. */
  authorId: string | null;
  author: Profile | null;
  /** On an answer of the assistant: the user who asked. */
  askerId?: string;
  /** Ciphertext in an encrypted room. */
  body: string;
  attachments: MediaFile[];
  expiresAt: string | null;
};
export type RemovalReason = "deleted" | "expired";
export type AiState =
  | "pending"
  | "ready"
  | "failed"
  | "rate_limited"
  | "plan_required"
  | "turned_off"
  | "not_configured"
  | "delayed"
  | "consent_required";
export type RoomNotice =
  | {
      kind: "replay";
      replayMinutes: ReplayMinutes;
    }
  | {
      kind: "messageExpiry";
      messageTtlSec: number | null;
    };
export type Message = {
  id: string;
  /** Orders the room's messages. Not contiguous. */
  sequence: number;
  /** A user id, "assistant", or null for a deleted user. */
  authorId: string | null;
  author: Profile | null;
  /** On an answer of the assistant: the user who asked. */
  askerId?: string;
  /** Ciphertext in an encrypted room. */
  body: string;
  attachments: MediaFile[];
  expiresAt: string | null;
  roomId: string;
  clientMessageId: string;
  replyToId: string | null;
  /** The message of `replyToId`, while it exists. */
  quote: Quote | null;
  quoteRemovalReason: RemovalReason | null;
  mentions: string[];
  mentionNames: string[];
  /** Set on a question to the assistant. */
  assistantState: AiState | null;
  /** A change that the author made to the room. The server wrote it, and `body` is empty. */
  notice?: RoomNotice;
  pinned: boolean;
  reactions: {
    emoji: string;
    count: number;
  }[];
  /** The viewer's emoji. Absent from events that the whole room receives. */
  ownReaction?: string | null;
  createdAt: string;
  editedAt: string | null;
};
export type MessageRemoval = {
  messageId: string;
  reason: RemovalReason;
};
export type ReadPosition = {
  userId: string;
  sequence: number;
};
export type ChatPreview = {
  /** Those before the snapshot, up to 99. */
  olderUnreadCount: number;
};
export type ChatSync = {
  eventId: number;
  /** null: `messages` holds the changes. Otherwise it replaces the cache, and holds the pins, the newest unread mentions and every message from this sequence on. */
  snapshotStartSequence: number | null;
  messages: Message[];
  removals: MessageRemoval[];
  lastReadSequence: number;
  /** The two furthest positions, which tell any author whether someone else has read. Every position in an encrypted room. */
  readPositions: ReadPosition[];
  /** Marks a snapshot of only the newest message and the newest unread mention. */
  preview?: ChatPreview;
};
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
  /** The page reflects every event up to this one. */
  eventId: number;
};
export type Reaction = {
  messageId: string;
  userId: string;
  emoji: string;
  user: Profile;
};
export type ReactionPage = {
  items: Reaction[];
  nextCursor: string | null;
};
export type ReaderPage = {
  items: Profile[];
  nextCursor: string | null;
};
export type ModerationAction =
  "mute" | "unmute" | "remove" | "ban" | "unban" | "admit" | "deny" | "role";
export type AssignableRole = "cohost" | "presenter" | "member" | "listener";
export type ModerationRequest = {
  action: ModerationAction;
  targetId: string;
  role?: AssignableRole;
};
export type LoggedAction =
  | "mute"
  | "unmute"
  | "remove"
  | "ban"
  | "unban"
  | "admit"
  | "deny"
  | "role"
  | "raise_emergency"
  | "clear_emergency";
export type ModerationLogEntry = {
  id: string;
  roomId: string;
  /** null after the account was deleted. */
  actorId: string | null;
  action: LoggedAction;
  /** null after the account was deleted. */
  targetId: string | null;
  role: Role | null;
  at: string;
  actor: Profile | null;
  target: Profile | null;
};
export type ModerationLogPage = {
  items: ModerationLogEntry[];
  nextCursor: string | null;
};
export type AdmissionResult = {
  admittedCount: number;
  /** People who still wait because the room is full. */
  waitingCount: number;
};
export type NotificationKind =
  | "message"
  | "meet_pin"
  | "event_reminder"
  | "event_rescheduled"
  | "event_cancelled"
  | "member_waiting"
  | "report"
  | "broadcast_live"
  | "invite"
  | "alert"
  | "emergency"
  | "call_started";
export type RoomNotification = {
  id: string;
  kind: NotificationKind;
  roomId: string;
  /** The message, pin, event, waiting user, report, room, invite, alerted user or emergency. */
  subjectId: string;
  title: string;
  body: string;
  /** Replaces `body` where the notification could outlive `expiresAt`. */
  redactedBody: string | null;
  isMention: boolean;
  createdAt: string;
  expiresAt: string;
};
export type NotificationPage = {
  items: RoomNotification[];
  nextCursor: string | null;
};
export type NotificationLevel = "all" | "mentions" | "off";
export type RoomNotificationLevel = {
  roomId: string;
  level: NotificationLevel;
};
export type NotificationLevelPage = {
  items: RoomNotificationLevel[];
  nextCursor: string | null;
};
export type NotificationLevelUpdate = {
  level: NotificationLevel;
};
export type RecordingState = "recording" | "processing" | "ready" | "failed";
export type RecordingListItem = {
  id: string;
  roomId: string;
  state: RecordingState;
  /** Set once the audio is mixed, before `state` is ready. */
  mediaUrl: string | null;
  durationSec: number;
  createdAt: string;
};
export type RecordingPage = {
  items: RecordingListItem[];
  nextCursor: string | null;
};
export type Chapter = {
  title: string;
  startSec: number;
};
export type TranscriptSegment = {
  startSec: number;
  /** null for a deleted user. */
  speakerId: string | null;
  /** No two speakers of a recording have the same one. */
  speakerName: string;
  text: string;
};
export type Translation = {
  state: AiState;
  summary: string | null;
  /** One per entry of `chapters`. */
  chapterTitles: string[];
  /** One per entry of `transcript`. */
  transcriptTexts: string[];
  /** Segments left untranslated for lack of consent. */
  omittedSegmentCount: number;
};
export type ShareLink = {
  url: string;
  expiresAt: string;
};
export type Recording = {
  id: string;
  roomId: string;
  state: RecordingState;
  /** Set once the audio is mixed, before `state` is ready. */
  mediaUrl: string | null;
  durationSec: number;
  createdAt: string;
  aiState: AiState;
  /** The texts leave out speakers who had not consented. */
  hasOmittedSpeech: boolean;
  /** The levels of equal intervals, from 0 to 100. */
  waveform: number[];
  chapters: Chapter[];
  transcript: TranscriptSegment[];
  speakers: Profile[];
  summary: string | null;
  /** Keyed by `Language`. */
  translations: {
    [key: string]: Translation;
  };
  /** Only hosts and co-hosts see an active link. */
  shareToken: string | null;
  shareLink: ShareLink | null;
};
export type Language = "en" | "es" | "fr" | "de" | "pt" | "ja" | "zh" | "ar";
export type RecordingExport = {
  url: string;
  name: string;
  /** The total size of the files in the archive. */
  sizeBytes: number;
  /** The SHA-256 hash of the signed manifest. */
  verificationHash: string;
  /** Exports that were downloaded before the texts changed, newest first. */
  earlierExports: {
    /** The SHA-256 hash of the signed manifest. */
    verificationHash: string;
    issuedAt: string;
  }[];
};
export type ReplayTurn = {
  /** The `turnId`. */
  id: string;
  speaker: Profile;
  startedAt: string;
  expiresAt: string;
  durationMs: number;
  /** null without AI. A `delayed` transcript is attempted again. */
  transcriptState:
    ("pending" | "ready" | "failed" | "delayed" | "consent_required") | null;
  /** Empty if the turn has no speech. */
  transcript: string | null;
};
export type ReplayTurnPage = {
  items: ReplayTurn[];
  nextCursor: string | null;
};
export type ReportReason = "spam" | "harassment" | "inappropriate" | "other";
export type NewReport = {
  /** The reported person. Ignored with messageId or questionId. */
  targetId?: string;
  messageId?: string;
  questionId?: string;
  reason: ReportReason;
  /** 0 to 4000 characters (grapheme clusters). */
  details?: string;
};
export type Report = {
  id: string;
  reporter: Profile | null;
  target: Member | null;
  messageId: string | null;
  /** As it was when reported. null if it was gone by then, and after 30 days. */
  message: Message | null;
  /** The body and file names of `message`, unless it is encrypted. */
  messageText: string | null;
  questionId: string | null;
  /** As it was when reported. null after 30 days. */
  questionText: string | null;
  reason: ReportReason;
  details: string;
  createdAt: string;
};
export type ReportPage = {
  items: Report[];
  nextCursor: string | null;
};
export type Poll = {
  id: string;
  roomId: string;
  creatorId: string | null;
  question: string;
  options: string[];
  isQuiz: boolean;
  /** Present only on a closed quiz. */
  correctIndex?: number;
  closesAt: string | null;
  isClosed: boolean;
  voteCount: number;
  /** Votes per option. Absent on an open quiz. */
  tallies?: number[];
  createdAt: string;
  ownOptionIndex: number | null;
};
export type PollPage = {
  items: Poll[];
  nextCursor: string | null;
};
export type NewPoll = {
  /** 1 to 200 characters (grapheme clusters). */
  question: string;
  options: string[];
  isQuiz?: boolean;
  correctIndex?: number | null;
  closesAt?: string | null;
  /** Sets the deadline from the time of creation, and overrides its timestamp. */
  durationSec?: number;
};
export type LeaderboardEntry = {
  rank: number;
  user: Profile;
  score: number;
  totalAnsweredMs: number;
};
export type Leaderboard = {
  quizCount: number;
  /** The top 10, then the viewer if lower. */
  entries: LeaderboardEntry[];
};
export type Question = {
  id: string;
  roomId: string;
  authorId: string;
  author: Profile;
  text: string;
  upvoteCount: number;
  answered: boolean;
  createdAt: string;
  /** By the viewer. */
  upvoted: boolean;
};
export type QuestionPage = {
  items: Question[];
  nextCursor: string | null;
  /** All of the viewer's upvotes in the room. qa.updated can bring a question of any page. */
  upvotedIds: string[];
};
export type QuestionSort = "votes" | "newest";
export type NewQuestion = {
  /** 1 to 300 characters (grapheme clusters). */
  text: string;
};
export type QuestionUpdate = {
  answered: boolean;
};
export type RoomPage = {
  items: Room[];
  nextCursor: string | null;
};
export type NewRoom = {
  /** 1 to 60 characters (grapheme clusters). */
  name: string;
  mode: RoomMode;
  color?: RoomColor;
  icon?: RoomIconName | null;
  hidden?: boolean;
  password?: string | null;
  waitingRoom?: boolean;
  messageTtlSec?: (3600 | 86400 | 604800) | null;
  turnLimitSec?: number;
  replayMinutes?: ReplayMinutes;
  emergencyEnabled?: boolean;
  aiEnabled?: boolean;
  encrypted?: boolean;
};
export type RoomPreviewPage = {
  items: RoomPreview[];
  nextCursor: string | null;
};
export type RoomUpdate = {
  /** 1 to 60 characters (grapheme clusters). */
  name?: string;
  mode?: RoomMode;
  color?: RoomColor;
  icon?: RoomIconName | null;
  hidden?: boolean;
  password?: string | null;
  waitingRoom?: boolean;
  messageTtlSec?: (3600 | 86400 | 604800) | null;
  turnLimitSec?: number;
  replayMinutes?: ReplayMinutes;
  emergencyEnabled?: boolean;
  aiEnabled?: boolean;
  /** null restores the default. */
  splashStartUrl?: string | null;
  /** null restores the default. */
  splashEndUrl?: string | null;
  /** null restores the default. */
  splashMusicUrl?: string | null;
  /** Changes `mode` although others are in the audio, instead of failing with room_in_use. */
  disconnectListeners?: boolean;
};
export type RsvpAnswer = "yes" | "maybe" | "no";
export type ScheduledEvent = {
  id: string;
  roomId: string;
  creatorId: string | null;
  title: string;
  startsAt: string;
  endsAt: string;
  rsvpCounts: {
    yes: number;
    maybe: number;
    no: number;
  };
  /** Up to 4 of the members who answered yes. */
  attendeePreview: Profile[];
  ownAnswer: RsvpAnswer | null;
};
export type ScheduledEventPage = {
  items: ScheduledEvent[];
  nextCursor: string | null;
};
export type EventPeriod = "upcoming" | "past";
export type ScheduledEventInput = {
  /** 1 to 80 characters (grapheme clusters). */
  title: string;
  startsAt: string;
  endsAt: string;
};
export type RsvpInput = {
  answer: RsvpAnswer;
};
export type Rsvp = {
  eventId: string;
  userId: string;
  user: Profile;
  answer: RsvpAnswer;
};
export type RsvpPage = {
  items: Rsvp[];
  nextCursor: string | null;
};
export type GeoBounds = {
  west: number;
  south: number;
  east: number;
  north: number;
};
export type StreetCoverage = {
  /** Changes with the archive and with the style. */
  version: string;
  bounds: GeoBounds;
  /** Each tile from this zoom up that touches `bounds` exists. */
  minZoom: number;
};
export type StreetMap = {
  coverage: StreetCoverage | null;
};
export type StreetLabelKind =
  | "city"
  | "town"
  | "district"
  | "street"
  | "route"
  | "water"
  | "airport"
  | "station"
  | "parking"
  | "park"
  | "peak"
  | "camp"
  | "sport"
  | "beach"
  | "medical"
  | "school"
  | "landmark"
  | "civic"
  | "lodging"
  | "restaurant"
  | "cafe"
  | "shop"
  | "toilets";
export type StreetLabel = {
  text: string;
  kind: StreetLabelKind;
  /** Web Mercator, from 0 to 1 eastwards. */
  x: number;
  /** Web Mercator, from 0 to 1 southwards. */
  y: number;
  /** Clockwise, in degrees. */
  angle: number;
  /** Of two labels that overlap, the one with the lower rank shows. */
  rank: number;
  /** The straight length of the street or river under the label, in units of `x`. */
  span?: number;
};
export type StreetLabels = {
  labels: StreetLabel[];
};
export type SyncChanges = {
  user?: User;
  /** Sorted by id. */
  blockedUsers?: Profile[];
  invites?: ReceivedInvite[];
  emergencies?: Emergency[];
  rooms?: {
    items: Room[];
    removedIds: string[];
  };
  chats?: {
    [key: string]: ChatSync;
  };
  profiles?: {
    items: Profile[];
    nextChangedSince: string;
  };
  keys?: {
    [key: string]: RoomKeys;
  };
  notifications?: {
    /** The newest since `createdSince`, every alert, and the valid `shownIds`. */
    items: RoomNotification[];
    nextCreatedSince: string;
  };
};
export type ChatCursors = {
  /** The rooms whose history the client keeps, the most recently opened first. */
  histories: {
    roomId: string;
    lastEventId: number | null;
    /** The first 16 hexadecimal digits of the SHA-256 of the JSON of the client's copy. */
    readPositions: string;
  }[];
  /** The last event id of each room of which the client has a preview. */
  previews: {
    [key: string]: number;
  };
};
export type SyncCursors = {
  /** The first 16 hexadecimal digits of the SHA-256 of the JSON of the client's copy. */
  user?: string;
  /** The first 16 hexadecimal digits of the SHA-256 of the JSON of the client's copy. */
  blockedUsers?: string;
  /** The first 16 hexadecimal digits of the SHA-256 of the JSON of the client's copy. */
  invites?: string;
  /** The first 16 hexadecimal digits of the SHA-256 of the JSON of the client's copy. */
  emergencies?: string;
  rooms?: {
    [key: string]: string;
  };
  chats?: ChatCursors;
  profiles?: {
    changedSince: string | null;
  };
  keys?: {
    [key: string]: {
      version: string;
      afterEpoch: number;
    };
  };
  notifications?: {
    shownIds: string[];
    createdSince: string | null;
  };
};
export type Quota = {
  /** Can exceed limit, as after a lapsed plan. */
  used: number;
  limit: number;
};
export type LargeMessage = {
  id: string;
  roomId: string;
  attachments: MediaFile[];
  sizeBytes: number;
  createdAt: string;
};
export type Usage = {
  storageBytes: Quota;
  ownedRooms: Quota;
  joinedRooms: Quota;
  /** The user's messages with the largest attachments, also in rooms that they left. */
  largestMessages: LargeMessage[];
};
export type UserUpdate = {
  /** 1 to 40 characters (grapheme clusters). */
  displayName?: string;
  avatarUrl?: string | null;
  timeZone?: string;
  pttToken?: string | null;
  pushToken?: string | null;
  aiConsent?: boolean;
};
export type CallParticipant = {
  id: string;
  displayName: string;
  avatarUrl: string | null;
  role: Role;
  isMutedByHost: boolean;
  isMicrophoneOn: boolean;
  isCameraOn: boolean;
  isSharingScreen: boolean;
  hasWeakConnection: boolean;
};
export type VideoKind = "camera" | "screen";
export type VideoSource = {
  senderId: string;
  kind: VideoKind;
};
export type IceServer = {
  urls: string[];
  username: string;
  credential: string;
};
export type CloseReason =
  | "unauthenticated"
  | "session_replaced"
  | "connection_replaced"
  | "account_deleted"
  | "account_suspended";
export type InkColor = "orange" | "blue" | "green" | "black";
export type PagePointOutput = {
  x: number;
  y: number;
};
export type InkStroke = {
  id: string;
  authorId: string;
  color: InkColor;
  points: PagePointOutput[];
};
export type StageDocument = {
  id: string;
  file: MediaFile;
  /** Describes `file` in an encrypted room. */
  envelope: string | null;
  pageCount: number;
  pageIndex: number;
  /** The ink of the current page, oldest first. */
  strokes: InkStroke[];
};
export type InkSegmentOutput = {
  /** Chosen by the client. */
  strokeId: string;
  color: InkColor;
  /** The number of earlier points in the stroke. */
  offset: number;
  points: PagePointOutput[];
};
export type OpenTurn = {
  turnId: string;
  speakerId: string;
  speaker: Profile;
  startedAt: string;
  /** The room's turn limit, or the speaker's remaining airtime if that is less. */
  limitMs: number;
  /** At the time of sending, so that a countdown needs no shared clock. */
  remainingMs: number;
  isEmergency: boolean;
};
export type MissedTurn = {
  turnId: string;
  speaker: Profile;
  startedAt: string;
  isReplayable: boolean;
};
export type PendingTurn = {
  turnId: string;
  priority: "emergency" | "normal" | "replay";
  /** How long the turn has waited, at the time of sending. */
  ageMs: number;
};
export type SharedPoll = {
  id: string;
  roomId: string;
  creatorId: string | null;
  question: string;
  options: string[];
  isQuiz: boolean;
  /** Present only on a closed quiz. */
  correctIndex?: number;
  closesAt: string | null;
  isClosed: boolean;
  voteCount: number;
  /** Votes per option. Absent on an open quiz. */
  tallies?: number[];
  createdAt: string;
};
export type SharedQuestion = {
  id: string;
  roomId: string;
  authorId: string;
  author: Profile;
  text: string;
  upvoteCount: number;
  answered: boolean;
  createdAt: string;
};
export type SplashKind = "opening" | "closing";
export type Splash = {
  kind: SplashKind;
  remainingMs: number;
};
export type TurnDenialReason =
  "busy" | "muted" | "listener" | "airtime" | "taken_over";
export type TurnEndReason =
  | "released"
  | "time_limit"
  | "airtime"
  | "disconnected"
  | "no_audio"
  | "moderator"
  | "takeover"
  | "emergency";
export type ServerEvent =
  | {
      type: "call.participants";
      roomId: string;
      participants: CallParticipant[];
    }
  | {
      type: "call.speakers";
      roomId: string;
      userIds: string[];
    }
  | {
      type: "call.revoked";
      roomId: string;
      sendGrantId: string;
    }
  | {
      type: "video.answer";
      roomId: string;
      /** Chosen by the client, and repeated in the answer. */
      offerId: string;
      answerSdp: string;
    }
  | {
      type: "video.closed";
      roomId: string;
      /** Chosen by the client, and repeated in the answer. */
      offerId: string;
    }
  | {
      type: "video.demand";
      roomId: string;
      /** Chosen by the client, and repeated in the answer. */
      offerId: string;
      layerCount: number;
    }
  | {
      type: "video.slot";
      roomId: string;
      slotIndex: number;
      source: VideoSource | null;
    }
  | {
      type: "video.full";
      roomId: string;
      isFull: boolean;
    }
  | {
      type: "video.still";
      roomId: string;
      senderId: string;
      /** A WebP file. */
      imageBase64: string;
    }
  | {
      type: "chat.ack";
      roomId: string;
      clientMessageId: string;
      /** null if it was posted earlier and is now removed. */
      message: Message | null;
    }
  | {
      type: "chat.message";
      roomId: string;
      eventId: number;
      message: Message;
    }
  | {
      type: "chat.updated";
      roomId: string;
      eventId: number;
      messages: Message[];
    }
  | {
      type: "chat.removed";
      roomId: string;
      eventId: number;
      removals: MessageRemoval[];
    }
  | {
      type: "chat.invalidated";
      roomId: string;
      eventId: number;
    }
  | {
      type: "chat.read";
      roomId: string;
      /** The two furthest positions, which tell any author whether someone else has read. Every position in an encrypted room. */
      readPositions: ReadPosition[];
    }
  | {
      type: "chat.typing";
      roomId: string;
      userId: string;
    }
  | {
      type: "connection.ready";
      serverTime: string;
      iceServers: IceServer[];
    }
  | {
      type: "connection.pong";
      serverTime: string;
    }
  | {
      type: "connection.heartbeat";
    }
  | {
      type: "connection.closing";
      reason: CloseReason;
    }
  | {
      type: "connection.deferred";
      retryAfterMs: number;
    }
  | {
      type: "ack";
      requestId: string;
    }
  | {
      type: "error";
      requestId?: string;
      error: ErrorDetail;
    }
  | {
      type: "doc.state";
      roomId: string;
      document: StageDocument | null;
    }
  | {
      type: "doc.ink";
      roomId: string;
      documentId: string;
      pageIndex: number;
      authorId: string;
      segment: InkSegmentOutput;
    }
  | {
      type: "doc.erased";
      roomId: string;
      strokeIds: string[];
    }
  | {
      type: "doc.pointer";
      roomId: string;
      documentId: string;
      pageIndex: number;
      /** null when the presenter lifts the finger. */
      point: PagePointOutput | null;
      authorId: string;
    }
  | {
      type: "emergency.updated";
      roomId: string;
      emergency: Emergency;
    }
  | {
      type: "emergency.cleared";
      roomId: string;
      emergencyId: string;
      actorId: string;
    }
  | {
      type: "keys.changed";
      roomId: string;
    }
  | {
      type: "invites.changed";
    }
  | {
      type: "loc.updated";
      roomId: string;
      location: MemberLocation | EncryptedLocation;
      /** The version of every item in the event. Ignore an item that had a higher one. */
      version: number;
    }
  | {
      type: "loc.removed";
      roomId: string;
      userId: string;
      /** The version of every item in the event. Ignore an item that had a higher one. */
      version: number;
    }
  | {
      type: "pin.created";
      roomId: string;
      pin: MeetPin | EncryptedMeetPin;
    }
  | {
      type: "pin.removed";
      roomId: string;
      pinId: string;
    }
  | {
      type: "site.changed";
      roomId: string;
      site: Site;
      /** The version of every item in the event. Ignore an item that had a higher one. */
      version: number;
    }
  | {
      type: "media.answer";
      roomId: string;
      /** Chosen by the client, and repeated in the answer. */
      offerId: string;
      answerSdp: string;
      /** Fresh credentials for the next connection. */
      iceServers: IceServer[];
      /** Null in a walkie room and in an audience. */
      sendGrantId: string | null;
      /** If false, the client switches its microphone, camera and screen off. */
      canResume: boolean;
    }
  | {
      type: "media.closed";
      roomId: string;
      /** Chosen by the client, and repeated in the answer. */
      offerId?: string;
    }
  | {
      type: "media.quality";
      roomId: string;
      isWeak: boolean;
    }
  | {
      type: "room.state";
      roomId: string;
      state: RoomState;
      listenerCount: number;
      /** Empty in a podium room. */
      listenerIds: string[];
      turn: OpenTurn | null;
    }
  | {
      type: "membership.updated";
      roomId: string;
      membership: Membership;
    }
  | {
      type: "members.changed";
      roomId: string;
      memberCount: number;
    }
  | {
      type: "notification.created";
      roomId: string;
      notification: RoomNotification;
    }
  | {
      type: "radioCheck.answer";
      /** Chosen by the client, and repeated in the answer. */
      offerId: string;
      answerSdp: string;
    }
  | {
      type: "radioCheck.closed";
      /** Chosen by the client, and repeated in the answer. */
      offerId: string;
      /** `aborted`: the check timed out, or the relay lost its connection. */
      outcome: "clear" | "silent" | "lossy" | "aborted";
    }
  | {
      requestId?: string;
      type: "sync.changes";
      /** Null above 8 kB. Use `POST /sync` then. */
      changes: SyncChanges | null;
    }
  | {
      type: "receipt.missed";
      roomId: string;
      turns: MissedTurn[];
    }
  | {
      type: "receipt.delivery";
      roomId: string;
      turnId: string;
      heardUserIds: string[];
      unheardUserIds: string[];
    }
  | {
      type: "recording.toggled";
      roomId: string;
      recordingStartedAt: string | null;
    }
  | {
      type: "recording.changed";
      roomId: string;
      recordingId: string;
    }
  | {
      type: "recording.aborted";
      roomId: string;
      reason: "disk_full" | "write_failed";
    }
  | {
      type: "replay.updated";
      roomId: string;
      turnId: string;
    }
  | {
      type: "replay.removed";
      roomId: string;
    }
  | {
      type: "playback.started";
      roomId: string;
      turnId: string;
      speaker: Profile;
      /** `queued` is a turn that waited for the phone to connect. */
      kind: "live" | "queued" | "replay";
      /** Above 0 when an interrupted playback resumes. */
      positionMs: number;
    }
  | {
      type: "playback.pending";
      roomId: string;
      turn: PendingTurn | null;
    }
  | {
      type: "playback.ended";
      roomId: string;
      turnId: string;
      /** `partial`: the receiver's link lost an audible part. `interrupted` can resume. */
      outcome: "delivered" | "partial" | "interrupted";
      /** Another playback follows at once. */
      hasNext: boolean;
    }
  | {
      type: "reports.changed";
      roomId: string;
    }
  | {
      type: "poll.updated";
      roomId: string;
      polls: SharedPoll[];
      deletedIds: string[];
      /** The version of every item in the event. Ignore an item that had a higher one. */
      version: number;
    }
  | {
      type: "leaderboard.changed";
      roomId: string;
    }
  | {
      type: "qa.updated";
      roomId: string;
      questions: SharedQuestion[];
      deletedIds: string[];
      /** The version of every item in the event. Ignore an item that had a higher one. */
      version: number;
    }
  | {
      type: "room.updated";
      roomId: string;
    }
  | {
      type: "room.deleted";
      roomId: string;
    }
  | {
      type: "schedule.changed";
      roomId: string;
    }
  | {
      type: "stage.changed";
      roomId: string;
      state: RoomState;
      splash: Splash | null;
    }
  | {
      type: "stage.splash";
      roomId: string;
      splash: Splash | null;
    }
  | {
      type: "hand.state";
      roomId: string;
      isRaised: boolean;
    }
  | {
      type: "hand.queue";
      roomId: string;
      totalCount: number;
      /** The first 50 who are in the audio, in order. */
      users: Profile[];
    }
  | {
      type: "turn.reply";
      sequence: number;
      /** The user's own open turn, after the command. */
      turn: OpenTurn | null;
    }
  | {
      type: "turn.granted";
      roomId: string;
      turnId: string;
      speakerId: string;
      speaker: Profile;
      startedAt: string;
      /** The room's turn limit, or the speaker's remaining airtime if that is less. */
      limitMs: number;
      /** At the time of sending, so that a countdown needs no shared clock. */
      remainingMs: number;
      isEmergency: boolean;
    }
  | {
      type: "turn.denied";
      roomId: string;
      reason: TurnDenialReason;
    }
  | {
      type: "turn.end";
      roomId: string;
      turnId: string;
      speakerId: string;
      durationMs: number;
      reason: TurnEndReason;
    }
  | {
      type: "turn.completed";
      roomId: string;
      turnId: string;
      /** The length of the audio that reached the relay. */
      receivedMs: number;
      /** An audible part was sent, and never arrived. */
      hasGap: boolean;
    }
  | {
      type: "user.updated";
      user: User;
    }
  | {
      type: "profile.updated";
      profile: Profile;
    };
export type VideoSubscription = {
  senderId: string;
  kind: VideoKind;
  /** The index among the video m-lines of the media.join offer. */
  slotIndex: number;
  /** Simulcast layer 0 is the smallest. */
  maxLayer: number;
};
export type AttachmentRole =
  | {
      type: "voice";
      durationMs: number;
      waveform: number[];
    }
  | {
      type: "poster";
      /** 0 if unknown. */
      durationMs: number;
    };
export type PagePoint = {
  x: number;
  y: number;
};
export type InkSegment = {
  /** Chosen by the client. */
  strokeId: string;
  color: InkColor;
  /** The number of earlier points in the stroke. */
  offset: number;
  points: PagePoint[];
};
export type TurnPriority = "takeover" | "emergency";
export type ClientEvent =
  | {
      type: "call.microphone";
      roomId: string;
      isOn: boolean;
    }
  | {
      type: "video.publish";
      roomId: string;
      kind: VideoKind;
      /** Chosen by the client, and repeated in the answer. */
      offerId: string;
      offerSdp: string;
    }
  | {
      type: "video.unpublish";
      roomId: string;
      kind: VideoKind;
    }
  | {
      type: "video.subscribe";
      roomId: string;
      subscriptions: VideoSubscription[];
    }
  | {
      type: "video.stillAck";
      roomId: string;
    }
  | {
      type: "chat.send";
      roomId: string;
      clientMessageId: string;
      /** Up to 4000 characters, or ciphertext of any length. */
      body: string;
      mentions?: string[];
      /** The epoch of the envelope. Refused with `stale_room_key` unless its key is the current one. */
      keyEpoch?: number;
      attachments?: {
        url: string;
        role?: AttachmentRole;
      }[];
      replyToId?: string | null;
    }
  | {
      type: "chat.cancel";
      roomId: string;
      clientMessageId: string;
    }
  | {
      type: "chat.edit";
      roomId: string;
      messageId: string;
      /** Up to 4000 characters, or ciphertext of any length. */
      body: string;
      mentions?: string[];
      /** The epoch of the envelope. Refused with `stale_room_key` unless its key is the current one. */
      keyEpoch?: number;
    }
  | {
      type: "chat.delete";
      roomId: string;
      messageId: string;
    }
  | {
      type: "chat.pin";
      roomId: string;
      messageId: string;
      pinned: boolean;
    }
  | {
      type: "chat.react";
      roomId: string;
      messageId: string;
      emoji: string | null;
    }
  | {
      type: "chat.read";
      roomId: string;
      messageId: string;
    }
  | {
      type: "chat.typing";
      roomId: string;
    }
  | {
      type: "connection.ping";
    }
  | {
      type: "doc.sync";
      roomId: string;
    }
  | {
      type: "doc.open";
      roomId: string;
      fileUrl: string;
      envelope?: string;
      /** The epoch of the envelope. Refused with `stale_room_key` unless its key is the current one. */
      keyEpoch?: number;
      pageCount: number;
    }
  | {
      type: "doc.close";
      roomId: string;
      documentId: string;
    }
  | {
      type: "doc.page";
      roomId: string;
      documentId: string;
      pageIndex: number;
    }
  | {
      type: "doc.ink";
      roomId: string;
      documentId: string;
      pageIndex: number;
      segment: InkSegment;
    }
  | {
      type: "doc.undo";
      roomId: string;
      documentId: string;
      pageIndex: number;
    }
  | {
      type: "doc.clear";
      roomId: string;
      documentId: string;
      pageIndex: number;
    }
  | {
      type: "doc.pointer";
      roomId: string;
      documentId: string;
      pageIndex: number;
      /** null when the presenter lifts the finger. */
      point: PagePoint | null;
    }
  | {
      type: "stage.sync";
      roomId: string;
    }
  | {
      type: "stage.start";
      roomId: string;
    }
  | {
      type: "stage.end";
      roomId: string;
    }
  | {
      type: "stage.skipSplash";
      roomId: string;
    }
  | {
      type: "stage.leave";
      roomId: string;
      /** For moderators. Defaults to the sender. */
      targetId?: string;
    }
  | {
      type: "hand.raise";
      roomId: string;
    }
  | {
      type: "hand.lower";
      roomId: string;
      /** For moderators. Defaults to the sender. */
      targetId?: string;
    }
  | {
      type: "hand.invite";
      roomId: string;
      targetId: string;
    }
  | {
      type: "media.join";
      roomId: string;
      /** Chosen by the client, and repeated in the answer. */
      offerId: string;
      offerSdp: string;
      /** The join fails if the room has another mode. */
      mode?: RoomMode;
      /** The other walkie rooms that the user listens to. With `mode: "walkie"`, this connection then starts with a closed playback.gate. Otherwise they are paused, and their turns count as missed. */
      keptRoomIds?: string[];
      /** A walkie connection starts with a closed playback.gate even without `keptRoomIds`. */
      isGated?: boolean;
      /** The audio packets received plus those lost on this room's last answered walkie connection. An interrupted turn continues after them. */
      previousPacketSpan?: number;
      /** When reconnecting, the newest one from media.answer or call.revoked. */
      sendGrantId?: string | null;
      /** A join that would start a conference call fails with call_ended instead. */
      requiresActiveCall?: boolean;
      /** How long the client has been waiting for a media connection to this room. */
      outageMs?: number;
    }
  | {
      type: "media.suspend";
      roomId: string;
      /** The user stays a listener while this socket is open, and joins again on turn.granted. */
      keepsSocket?: boolean;
    }
  | {
      type: "media.leave";
      roomId: string;
    }
  | {
      type: "radioCheck.join";
      /** Chosen by the client, and repeated in the answer. */
      offerId: string;
      offerSdp: string;
    }
  | {
      type: "radioCheck.play";
      sentPacketCount?: number;
    }
  | {
      type: "radioCheck.leave";
    }
  | {
      requestId?: string;
      type: "sync.request";
      cursors: SyncCursors;
    }
  | {
      type: "receipt.confirm";
      roomId: string;
      turnId: string;
    }
  | {
      type: "receipt.dismiss";
      roomId: string;
      turnIds: string[];
    }
  | {
      type: "receipt.sync";
      roomId: string;
      ownTurnId?: string;
    }
  | {
      type: "replay.start";
      roomId: string;
      turnIds: string[];
    }
  | {
      type: "replay.stop";
      roomId: string;
    }
  | {
      type: "playback.gate";
      roomId: string;
      /** While it is false, the room's turns wait in the relay. */
      isOpen: boolean;
      /** The one turn that passes a closed gate. */
      turnId?: string;
    }
  | {
      type: "turn.request";
      roomId: string;
      /** Grows with each command on a socket. It lets a client also send copies on the room's data channel: the command runs once, and never after a newer one. */
      sequence?: number;
      priority?: TurnPriority;
      /** The speech follows in turn.audio events, and no media connection is needed. */
      isCaptured?: boolean;
    }
  | {
      type: "turn.end";
      roomId: string;
      /** Grows with each command on a socket. It lets a client also send copies on the room's data channel: the command runs once, and never after a newer one. */
      sequence?: number;
      /** A moderator passes it to end another member's turn. */
      turnId?: string;
      /** The audio packets that the media connection has sent so far, without retransmissions. It lets the relay repair lost final packets. */
      sentPacketCount?: number;
    }
  | {
      type: "turn.audio";
      roomId: string;
      turnId: string;
      /** 16 kHz mono, as 16-bit little-endian samples. */
      pcmBase64: string;
    }
  | {
      type: "loc.update";
      roomId: string;
      lat: number;
      lng: number;
      accuracyM: number;
      /** In server time. Defaults to now. */
      measuredAt?: string;
    }
  | {
      roomId: string;
      /** In server time. Defaults to now. */
      measuredAt?: string;
      type: "loc.updateEncrypted";
      envelope: string;
      /** The epoch of the envelope. Refused with `stale_room_key` unless its key is the current one. */
      keyEpoch: number;
      /** The update is ignored unless this is the sender's current mode. */
      mode: LocationMode;
    }
  | {
      type: "poll.vote";
      roomId: string;
      pollId: string;
      optionIndex: number;
    }
  | {
      type: "qa.upvote";
      roomId: string;
      questionId: string;
      /** false withdraws the upvote. */
      upvoted?: boolean;
    };
export const {
  useGetAiProviderQuery,
  useRetryAssistantQuestionMutation,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useDeleteSessionMutation,
  useGetBillingOverviewQuery,
  useVerifyPurchaseMutation,
  useReceiveAppStoreNotificationMutation,
  useReceivePlayStoreNotificationMutation,
  useListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useOpenDirectRoomMutation,
  useSendAlertMutation,
  useMarkAlertSeenMutation,
  useListEmergenciesQuery,
  useRaiseEmergencyMutation,
  useSetEmergencyPositionMutation,
  useSetEncryptedEmergencyPositionMutation,
  useClearEmergencyMutation,
  useSetIdentityKeyMutation,
  useGetRoomKeysQuery,
  useDistributeRoomKeyMutation,
  useSetKeyGrantMutation,
  useUploadFileMutation,
  useCheckUploadQuery,
  useDownloadFileQuery,
  useDownloadThumbnailQuery,
  useGetHealthQuery,
  useCreateInviteMutation,
  useListInvitesQuery,
  useEnsurePersonalInviteMutation,
  useRevokeInviteMutation,
  useListContactsQuery,
  useInviteContactsMutation,
  useListReceivedInvitesQuery,
  useDeclineInviteMutation,
  usePreviewInviteQuery,
  useAcceptInviteMutation,
  useGetRoomMapQuery,
  useSetLocationModeMutation,
  useCreateMeetPinMutation,
  useCreateEncryptedMeetPinMutation,
  useDeleteMeetPinMutation,
  useSetSitePlanMutation,
  useDeleteSitePlanMutation,
  useSetEncryptedSitePlanMutation,
  useCreateSitePointMutation,
  useCreateEncryptedSitePointMutation,
  useDeleteSitePointMutation,
  useListMembersQuery,
  useLeaveRoomMutation,
  useTransferOwnershipMutation,
  useSyncChatQuery,
  useListMessagesQuery,
  useGetMessageQuery,
  useListReactionsQuery,
  useListReadersQuery,
  useModerateMemberMutation,
  useListModerationLogQuery,
  useAdmitAllMutation,
  useListNotificationsQuery,
  useListNotificationLevelsQuery,
  useSetNotificationLevelMutation,
  useListRecordingsQuery,
  useStartRecordingMutation,
  useStopRecordingMutation,
  useGetRecordingQuery,
  useDeleteRecordingMutation,
  useDownloadRecordingAudioQuery,
  useRetryRecordingMutation,
  useTranslateRecordingMutation,
  useIssueShareLinkMutation,
  useRevokeShareLinkMutation,
  useGetRecordingExportQuery,
  useDownloadRecordingExportQuery,
  useListReplayTurnsQuery,
  useCreateReportMutation,
  useListReportsQuery,
  useResolveReportMutation,
  useListPollsQuery,
  useCreatePollMutation,
  useClosePollMutation,
  useDeletePollMutation,
  useGetLeaderboardQuery,
  useResetLeaderboardMutation,
  useListQuestionsQuery,
  useAskQuestionMutation,
  useUpdateQuestionMutation,
  useDeleteQuestionMutation,
  useListRoomsQuery,
  useCreateRoomMutation,
  useSearchRoomsQuery,
  usePreviewPublicRoomQuery,
  useJoinPublicRoomMutation,
  useGetRoomQuery,
  useUpdateRoomMutation,
  useDeleteRoomMutation,
  useListScheduledEventsQuery,
  useCreateScheduledEventMutation,
  useUpdateScheduledEventMutation,
  useCancelScheduledEventMutation,
  useSetRsvpMutation,
  useListRsvpsQuery,
  useGetStreetMapQuery,
  useDownloadStreetImageQuery,
  useGetStreetLabelsQuery,
  useSynchronizeMutation,
  useGetUsageQuery,
  useDeleteLargeMessageMutation,
  useGetMeQuery,
  useUpdateMeMutation,
  useDeleteMeMutation,
  useOpenRealtimeQuery,
} = injectedRtkApi;

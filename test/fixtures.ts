const freeLimits = {
  maxMembers: 15,
  maxListeners: 0,
  maxConferenceParticipants: 0,
  dailyAirtimeSec: 1800,
  recordings: false,
  ai: false,
};

export const testUser = {
  id: 'user-1',
  email: 'alex@example.com',
  displayName: 'Alex',
  avatarUrl: null,
  tier: 'free',
  timeZone: 'UTC',
  airtimeTodaySec: 0,
  airtimeResetsAt: '2100-01-01T00:00:00.000Z',
  limits: freeLimits,
  inputLimits: {
    displayNameMaxLength: 40,
    roomNameMaxLength: 60,
    messageMaxLength: 4000,
    messageMaxAttachmentCount: 10,
    uploadMaxBytes: 25 * 1024 * 1024,
    documentMaxPageCount: 500,
  },
};

export const testRoom = {
  id: 'room-1',
  name: 'Main Stage Crew',
  mode: 'walkie',
  ownerId: 'user-2',
  encrypted: false,
  turnLimitSec: 30,
  memberCount: 2,
  state: 'idle',
  listenerCount: 0,
  limits: freeLimits,
  membership: {
    roomId: 'room-1',
    userId: testUser.id,
    role: 'member',
    status: 'active',
    locationMode: 'off',
    joinedAt: '2027-01-01T00:00:00.000Z',
  },
  permissions: [
    'view',
    'invite',
    'speak',
    'replay',
    'chat',
    'pinMessage',
    'createEngagement',
    'useMap',
  ],
};

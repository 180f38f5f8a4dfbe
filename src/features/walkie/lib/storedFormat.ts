/** Release 1.0 listened to one room. */
export function listResumeRooms({ resumeRoomId, ...fields }: Record<string, unknown>) {
  return { ...fields, resumeRoomIds: resumeRoomId ? [resumeRoomId] : [] };
}

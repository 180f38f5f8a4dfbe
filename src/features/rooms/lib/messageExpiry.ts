export const MESSAGE_EXPIRY_OPTIONS = [
  { value: null, label: 'Off' },
  { value: 3600, label: '1 hour' },
  { value: 86_400, label: '24 hours' },
  { value: 604_800, label: '7 days' },
] as const;

export function getMessageExpiryOption(messageTtlSec: number | null | undefined) {
  return (
    MESSAGE_EXPIRY_OPTIONS.find(option => option.value === messageTtlSec) ??
    MESSAGE_EXPIRY_OPTIONS[0]
  );
}

type DevicePermission = 'microphone' | 'camera' | 'location' | 'notifications';

export class PermissionDeniedError extends Error {
  constructor(readonly permission: DevicePermission) {
    super(`The user denied the ${permission} permission`);
    this.name = 'PermissionDeniedError';
  }
}

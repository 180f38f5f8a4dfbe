export class PermissionDeniedError extends Error {
  constructor(permission: 'camera') {
    super(`The user denied the ${permission} permission`);
    this.name = 'PermissionDeniedError';
  }
}

export const EMERGENCY_SERVICES_NOTICE = 'Squelch doesn’t call emergency services.';

export const DEVELOPMENT_SERVER_URL = String(process.env.EXPO_PUBLIC_SERVER_URL);

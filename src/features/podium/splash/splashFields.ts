export const SPLASH_IMAGE_FIELDS = { opening: 'splashStartUrl', closing: 'splashEndUrl' } as const;

export type SplashField = 'splashStartUrl' | 'splashEndUrl' | 'splashMusicUrl';

/** Screens of the operating system that the app opens. */
export interface SystemUi {
  shareText(text: string): Promise<void>;
  openSettings(): Promise<void>;
}

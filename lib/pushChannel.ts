/** Tells the app that the inbox has changed. The app works without one, since the Inbox also refetches. */
export interface PushChannel {
  /** Called at the start of each session, once `permission` has resolved to 'granted'. */
  register(installationId: string): Promise<void>;
  /** Returns a function that removes `listener`. */
  onMessage(listener: () => void): () => void;
  permission(): Promise<'granted' | 'denied'>;
}

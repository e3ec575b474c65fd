export interface Sharing {
  /** Opens the share sheet. `title` becomes the subject where the target app has one. */
  shareText(content: { title: string; message: string }): Promise<void>;
  copyText(text: string): void;
}

export interface IncomingLinks {
  /** Reports the link that launched the app and each later one. Returns the unsubscribe function. */
  subscribe(listener: (url: string) => void): () => void;
}

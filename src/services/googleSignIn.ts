export interface GoogleIdentity {
  idToken: string;
  email: string;
}

export interface GoogleSignIn {
  /** False when the build has no Google client ID for this platform. */
  isConfigured(): boolean;
  /** Shows the account picker. Resolves to null when the user dismisses it. */
  requestIdentity(): Promise<GoogleIdentity | null>;
}

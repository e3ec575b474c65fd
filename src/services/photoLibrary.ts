export interface PhotoLibrary {
  /** Asks for the permission to add photos when it is undecided. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  savePhoto(fileUri: string): Promise<void>;
}

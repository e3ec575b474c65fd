export interface BackgroundFetch {
  /**
   * Has the system run `task` periodically while the app is not in the foreground, for about 30 s
   * at most. Call it once while the bundle loads: a headless launch mounts no component.
   */
  registerTask(task: () => Promise<void>): void;
}

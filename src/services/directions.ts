export interface Directions {
  /** Opens the phone's maps app at `destination`. Rejects when the phone has none. */
  openDirections(destination: { name: string; lat: number; lon: number }): Promise<void>;
}

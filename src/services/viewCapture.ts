import type { View } from 'react-native';
import type { Size } from '../domain/projection';

export interface ViewCapture {
  /** Resolves to the URI of a temporary JPEG of `view` at the screen's resolution. */
  captureToFile(view: View): Promise<string>;
  /** Resolves to a JPEG data URI of `view`, scaled to `pixelSize`. */
  captureToDataUri(view: View, pixelSize: Size): Promise<string>;
  /** Converts the result of `captureToDataUri` to a file part for FormData. */
  createFormPart(dataUri: string): Promise<Blob>;
}

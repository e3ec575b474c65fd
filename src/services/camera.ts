import type { ComponentType, Ref } from 'react';

export interface Lens {
  /** Such as "iPhone 15 Pro". Undefined when the system does not name the phone. */
  phoneModel?: string;
  /** Relative to the main camera, as the lens switch shows it. */
  magnification: number;
  /** The 35 mm equivalent in millimetres, including `zoom`. */
  focalLength: number;
  deviceId: string;
  zoom: number;
}

export interface CameraPreviewHandle {
  /** Resolves to the URI of an upright photo of the whole frame, before the preview's crop. */
  takePhoto(): Promise<string>;
}

export interface CameraPreviewProps {
  lens: Lens;
  /** False releases the camera. */
  isActive: boolean;
  /** Called when the camera cannot start. */
  onError(): void;
  ref?: Ref<CameraPreviewHandle>;
}

export interface Camera {
  /** Asks when the permission is undecided. Resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  checkPermission(): Promise<boolean>;
  /** Lists the back lenses, widest first. It is empty without a back camera. */
  listLenses(): Promise<Lens[]>;
  /** Covers its parent with the live image, cropped evenly on two sides. */
  Preview: ComponentType<CameraPreviewProps>;
}

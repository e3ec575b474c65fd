export { CaptureLibrary } from './components/CaptureLibrary';
export { ShootCaptures } from './components/ShootCaptures';
export { recordCapture, useCaptureStore } from './useCaptureStore';

export class CameraPermissionError extends Error {
  constructor() {
    super('Camera permission is not granted');
    this.name = 'CameraPermissionError';
  }
}

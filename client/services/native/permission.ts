import type { PermissionStatus } from '../types';

export function toPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}

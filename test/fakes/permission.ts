import type { PermissionStatus } from '@/services';

export function createFakePermission(initialStatus: PermissionStatus) {
  let status = initialStatus;
  let promptResult: PermissionStatus = 'granted';
  return {
    getPermission: async () => status,
    requestPermission: jest.fn(async (): Promise<PermissionStatus> => {
      if (status === 'undetermined') {
        status = promptResult;
      }
      return status;
    }),
    /** Sets the current status, and the user's answer to the system prompt when that status is `undetermined`. */
    setPermission(newStatus: PermissionStatus, newPromptResult: PermissionStatus = 'granted') {
      status = newStatus;
      promptResult = newPromptResult;
    },
  };
}

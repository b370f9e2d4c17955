import { useEffect, useState } from 'react';

import { useServices, type PermissionStatus } from '@/services';

/**
 * Prompts on mount when the user has not answered yet, and checks again on each return to the app. The status is
 * null until it is known, and `undetermined` while the prompt is open.
 */
export function useMicrophonePermission(): PermissionStatus | null {
  const { recorder, appState } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    async function requestPermission() {
      const initialStatus = await recorder.getPermission();
      setStatus(initialStatus);
      if (initialStatus === 'undetermined') {
        // Android reports a first refusal as `undetermined`, since it allows a second prompt.
        setStatus((await recorder.requestPermission()) === 'granted' ? 'granted' : 'denied');
      }
    }

    void requestPermission();
    return appState.subscribe(async (isForeground) => {
      if (isForeground && (await recorder.getPermission()) === 'granted') {
        setStatus('granted');
      }
    });
  }, [recorder, appState]);

  return status;
}

import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button, type ButtonAction } from '@/components/Button';
import { PendingConnectionChip } from '@/components/PendingConnectionChip';
import { useIsOnline } from '@/hooks/useIsOnline';

interface OnlineActionFooterProps extends ButtonAction {
  errorMessage?: string | null;
  variant?: 'solid' | 'outline' | 'destructive';
}

/** The pinned button of an action that needs the network, under the reason of its last failure. */
export function OnlineActionFooter({ errorMessage, ...buttonProps }: OnlineActionFooterProps) {
  const isOnline = useIsOnline();

  return (
    <>
      {errorMessage && isOnline ? <Banner tone="danger" message={errorMessage} /> : null}
      {!isOnline && (
        <View style={styles.chip}>
          <PendingConnectionChip />
        </View>
      )}
      <Button disabled={!isOnline} {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'center' },
});

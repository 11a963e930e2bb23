import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { MINUTE } from '@/domain/clock';
import { relayStore } from '@/relay/service';
import { useSetting } from '@/stores/settings';

/** Reads friends' statuses when the screen comes into view, and each minute while it stays there. */
export function useFriendReading(): void {
  const client = relayStore((state) => state.client);
  const isRegistered = useSetting('relayStep') === 'publish';
  useFocusEffect(
    useCallback(() => {
      if (!client || !isRegistered) return;
      const read = () =>
        AppState.currentState !== 'background' && client.refresh();
      void read();
      const timer = setInterval(read, MINUTE);
      const foreground = AppState.addEventListener(
        'change',
        (state) => state === 'active' && read(),
      );
      return () => {
        clearInterval(timer);
        foreground.remove();
      };
    }, [client, isRegistered]),
  );
}

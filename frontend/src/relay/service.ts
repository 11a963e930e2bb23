import { AppState } from 'react-native';
import { create } from 'zustand';
import { appDatabase } from '@/db/app-database';
import { settingsStore } from '@/stores/settings';
import { startClient, type RelayActivity, type RelayClient } from './client';
import { leaveRelay } from './membership';

const IDLE = { client: null, isStalled: false, isUnreachable: false };

export const relayStore = create<
  RelayActivity & { client: RelayClient | null }
>(() => IDLE);

let isUnlocked = false;
let isLeaving = false;

/** A client exists only while the relay is on. Until then none of its code is even loaded. */
async function syncClient(): Promise<void> {
  const { client } = relayStore.getState();
  const isWanted = isUnlocked && !isLeaving && settingsStore.getState().relayOn;
  if (isWanted && !client) {
    const started = startClient(appDatabase(), {
      onActivity: relayStore.setState,
    });
    relayStore.setState({ client: started });
    await started.wake();
  } else if (client && !isWanted) {
    relayStore.setState(IDLE);
    await client.stop();
  }
}

export function startRelayService(): () => void {
  isUnlocked = true;
  void syncClient();
  const unsubscribe = settingsStore.subscribe(syncClient);
  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') void relayStore.getState().client?.wake();
  });
  return () => {
    isUnlocked = false;
    unsubscribe();
    foreground.remove();
    void syncClient();
  };
}

/** Deletes this device's entry and turns the relay off. False, with the relay still on, if it could not be reached. */
export async function tryToLeave(): Promise<boolean> {
  isLeaving = true;
  try {
    await syncClient();
    return await leaveRelay(appDatabase());
  } finally {
    isLeaving = false;
    void syncClient();
  }
}

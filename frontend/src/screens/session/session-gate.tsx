import { useEffect } from 'react';
import { AppState } from 'react-native';
import { Navigator } from '@/navigation/navigator';
import { FirstRunScreen } from '@/screens/first-run/first-run-screen';
import { flushDrafts } from '@/stores/drafts';
import { openSession, sessionStore } from '@/stores/session';
import { useSetting } from '@/stores/settings';
import { OpenProblemScreen } from './open-problem-screen';

/** Shows the app only once its database is open. */
export function SessionGate() {
  const session = sessionStore();
  const firstRunDone = useSetting('firstRunDone');

  useEffect(() => {
    void openSession();
    const subscription = AppState.addEventListener('change', flushDrafts);
    return () => subscription.remove();
  }, []);

  if (session.phase === 'failed')
    return <OpenProblemScreen error={session.error} />;
  if (session.phase === 'opening') return null;
  return firstRunDone ? <Navigator /> : <FirstRunScreen />;
}

import { Linking } from 'react-native';

let waiting: Promise<string | null | undefined> = Promise.resolve(null);
let deliver: ((url: string) => void) | undefined;

/** Holds a link that arrives while the app is locked, until the navigator is there to take it. */
export function collectLinks(): () => void {
  waiting = Linking.getInitialURL();
  const subscription = Linking.addEventListener('url', ({ url }) => {
    if (deliver) deliver(url);
    else waiting = Promise.resolve(url);
  });
  return () => subscription.remove();
}

/** Gives each link once, so that the launch link does not open again at every unlock. */
export function takeWaitingLink(): typeof waiting {
  const link = waiting;
  waiting = Promise.resolve(null);
  return link;
}

export function listenForLinks(listener: (url: string) => void): () => void {
  deliver = listener;
  return () => (deliver = undefined);
}

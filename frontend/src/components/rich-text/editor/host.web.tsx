import { lazy, Suspense } from 'react';
import type { EditorProps } from './bridge';

// Its own chunk keeps Tiptap out of the start-up bundle.
const Surface = lazy(() => import('./surface'));

export function EditorHost(props: EditorProps) {
  return (
    <Suspense>
      <Surface {...props} />
    </Suspense>
  );
}

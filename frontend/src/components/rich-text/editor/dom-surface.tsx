'use dom';

import {
  useDOMImperativeHandle,
  type DOMImperativeFactory,
  type DOMProps,
} from 'expo/dom';
import { useRef, type Ref } from 'react';
import type { Command, EditorHandle, EditorProps } from './bridge';
import Surface from './surface';

/** The page that a phone's web view shows. */
export default function DomSurface({
  ref,
  dom,
  ...props
}: EditorProps & { dom?: DOMProps }) {
  const surface = useRef<EditorHandle>(null);
  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({ run: (command) => surface.current?.run(command as Command) }),
    [],
  );
  return <Surface {...props} ref={surface} />;
}

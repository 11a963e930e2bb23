import type { EditorProps } from './bridge';
import DomSurface from './dom-surface';

const WEB_VIEW = {
  style: { flex: 1 },
  containerStyle: { flex: 1 },
  bounces: false,
  nestedScrollEnabled: true,
  hideKeyboardAccessoryView: true,
  automaticallyAdjustContentInsets: false,
  contentInsetAdjustmentBehavior: 'never',
} as const;

export function EditorHost(props: EditorProps) {
  return <DomSurface {...props} dom={WEB_VIEW} />;
}

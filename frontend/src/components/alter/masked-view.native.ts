import NativeMaskedView from '@react-native-masked-view/masked-view';
import type { ComponentType, ReactElement } from 'react';
import type { ViewProps } from 'react-native';

type Props = ViewProps & {
  maskElement: ReactElement;
  androidRenderingMode?: 'software' | 'hardware';
};

/** The package's own typings name types that React Native no longer exports. */
export const MaskedView = NativeMaskedView as unknown as ComponentType<Props>;

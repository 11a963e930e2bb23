import type { ReactNode } from 'react';
import { Text, type TextStyle } from 'react-native';
import { splitAtEmoji } from '@/domain/text';

/** A name with its emoji set apart, since a gradient would turn them into silhouettes. */
export const styleEmoji = (name: string, style: TextStyle): ReactNode[] =>
  splitAtEmoji(name).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} style={style}>
        {part}
      </Text>
    ),
  );

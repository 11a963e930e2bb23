import { Text, type TextStyle } from 'react-native';

export const Initial = ({
  letter,
  style,
}: {
  letter: string;
  style: TextStyle;
}) => (
  <Text allowFontScaling={false} style={style}>
    {letter}
  </Text>
);

import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { LOOKS } from '@/content/looks';
import { miniatureOf } from '@/screens/profile/studio/miniature';

// The web build never loads the phone's masks and text effects.
it('draws every built-in look under the native preset', async () => {
  const person = (name: string) => ({
    name,
    avatarAssetId: null,
    emoji: '',
    crop: null,
  });
  await render(
    <>
      {Object.entries(LOOKS).map(([name, look]) => (
        <View key={name}>{miniatureOf(person(name), look, 100)}</View>
      ))}
    </>,
  );
  // Once each: the copies that make an outline or a mask are hidden from screen readers.
  for (const name of Object.keys(LOOKS))
    expect(screen.getAllByText(name)).toHaveLength(1);
});

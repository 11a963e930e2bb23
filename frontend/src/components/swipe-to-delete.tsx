import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Swipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';
import { Icon } from './icon';

type Props = { onDelete: () => unknown; children: ReactNode };

const DeleteHint = () => (
  <View className="ml-2 w-20 items-center justify-center rounded-2xl bg-danger-soft">
    <Icon name="trash-outline" tone="danger" />
  </View>
);

/** A shortcut only: the same deletion must also have a visible control. */
export function SwipeToDelete({ onDelete, children }: Props) {
  const row = useRef<SwipeableMethods>(null);
  return (
    <GestureHandlerRootView style={{}}>
      <Swipeable
        ref={row}
        rightThreshold={80}
        renderRightActions={DeleteHint}
        onSwipeableOpen={() => {
          row.current?.reset();
          onDelete();
        }}
      >
        {children}
      </Swipeable>
    </GestureHandlerRootView>
  );
}

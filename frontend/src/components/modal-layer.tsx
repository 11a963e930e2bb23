import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { useAppTheme } from '@/styles/app-theme';
import { ThemeScope } from '@/styles/theme';

type Props = { label: string; onClose: () => void; children: ReactNode };

/** The dimmed layer under a sheet or dialog. Back, Escape and a tap outside all close it. */
export function ModalLayer({ label, onClose, children }: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {/* On the web a modal is outside the app's root, and so without its colours. */}
      <ThemeScope theme={useAppTheme()} className="flex-1 overflow-hidden">
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/50"
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={{ flex: 1 }}
          pointerEvents="box-none"
        >
          {children}
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}

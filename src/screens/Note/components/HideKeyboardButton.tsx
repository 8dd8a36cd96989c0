import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useSyncExternalStore, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import type { Unsubscribe } from '../../../types/subscription';

function watchKeyboard(listener: () => void): Unsubscribe {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** An iPhone's keyboard has no such key, and Return in a note is a new line. */
export function HideKeyboardButton(): ReactElement | null {
  const isUp = useSyncExternalStore(watchKeyboard, () => Keyboard.isVisible());
  return isUp ? (
    <IconButton
      label="Hide keyboard"
      glyph={ChevronDown}
      onPress={Keyboard.dismiss}
    />
  ) : null;
}

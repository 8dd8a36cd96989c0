import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/**
 * The library positions a sheet only when the sheet's own size changes. This
 * padding toggles between 0 and 1 each time the backdrop's height changes,
 * which happens only after the library has stored the new window height.
 */
export function useRepositionPadding(): [
  padding: number,
  onBackdropLayout: (event: LayoutChangeEvent) => void,
] {
  const [padding, setPadding] = useState(0);
  const lastHeight = useRef(0);

  const onBackdropLayout = (event: LayoutChangeEvent): void => {
    const { height } = event.nativeEvent.layout;
    if (height !== lastHeight.current) {
      lastHeight.current = height;
      setPadding(previous => 1 - previous);
    }
  };
  return [padding, onBackdropLayout];
}

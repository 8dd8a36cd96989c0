import { useRef, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/**
 * The library positions a sheet only when the sheet's own size changes. This
 * spacer toggles between 0 and 1 each time the backdrop's height changes,
 * which happens only after the library has stored the new window height.
 */
export function useRepositionSpacer(): [
  spacerHeight: number,
  onBackdropLayout: (event: LayoutChangeEvent) => void,
] {
  const [spacerHeight, setSpacerHeight] = useState(0);
  const lastHeight = useRef(0);

  const onBackdropLayout = (event: LayoutChangeEvent): void => {
    const { height } = event.nativeEvent.layout;
    if (height !== lastHeight.current) {
      lastHeight.current = height;
      setSpacerHeight(previous => 1 - previous);
    }
  };
  return [spacerHeight, onBackdropLayout];
}

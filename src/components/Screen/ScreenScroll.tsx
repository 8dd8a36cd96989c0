import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Apron } from './Apron';
import { useGutters } from './Screen';
import { useStyles } from './Screen.styles';

/** Keeps the focused field above the keyboard, and lets one tap reach a button while it is up. */
export const SCROLLING = {
  automaticallyAdjustKeyboardInsets: true,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'interactive',
} as const;

/** Cards in the screen's gutters, spaced apart. */
export function Block({ children }: { children: ReactNode }): ReactElement {
  return <View style={[useStyles().block, useGutters()]}>{children}</View>;
}

export function ScreenScroll({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    // Focusable, so that a keyboard can scroll a page that has no controls.
    <ScrollView
      {...SCROLLING}
      tabIndex={0}
      contentContainerStyle={useStyles().content}
    >
      <Apron />
      <Block>{children}</Block>
    </ScrollView>
  );
}

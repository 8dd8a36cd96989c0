import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { PaneWidthContext } from '../hooks/useLayout';
import { useSetting } from '../hooks/useStore';
import { SchemeContext } from '../hooks/useTheme';
import { layout } from './layout';

/** Gives everything inside it the window's width and the system's scheme. */
export function AppWindow({ children }: { children: ReactNode }): ReactElement {
  const [width, setWidth] = useState(useSafeAreaFrame().width);
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[layout.fill, { backgroundColor: COLORS[scheme].page }]}
    >
      <PaneWidthContext value={width}>
        <SchemeContext value={scheme}>{children}</SchemeContext>
      </PaneWidthContext>
    </View>
  );
}

/** Puts the user's theme in place of the system's scheme. */
export function ChosenScheme({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const system = useContext(SchemeContext);
  const theme = useSetting('theme');
  const scheme = theme === 'system' ? system : theme;
  return (
    <View style={[layout.fill, { backgroundColor: COLORS[scheme].page }]}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </View>
  );
}

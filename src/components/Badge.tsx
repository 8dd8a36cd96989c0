import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/tokens';
import { themedStyles } from '../hooks/useTheme';
import { Text } from './Text';

export function Badge({ children }: { children: string }): ReactElement {
  return (
    <View style={useStyles().badge}>
      <Text variant="label" tone="onTint">
        {children}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.tint,
  },
}));

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
} from 'react-native-toast-message';
import { RADIUS, SPACE } from '../constants/tokens';
import type { ToastAction } from '../hooks/toast';
import { useAppSelector } from '../hooks/useStore';
import { themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { layout } from './layout';
import { LiveText } from './LiveText';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ABOVE_TABS = 80;
const TIMER_BAR_HEIGHT = 52;

type ToastProps = ToastConfigParams<{ action?: ToastAction }>;

function ToastBody({
  type,
  text1 = '',
  props: { action },
  hide,
}: ToastProps): ReactElement {
  const styles = useStyles();
  // The library reads `bottomOffset` only when it shows a toast, and the timer can start later.
  const hasTimerBar = useAppSelector(state => state.timer.status !== 'idle');
  return (
    <View style={[styles.toast, hasTimerBar && styles.aboveTimerBar]}>
      {type === 'error' && <Icon glyph={CircleAlert} tone="onFill" />}
      <LiveText
        variant="row"
        tone="onFill"
        role={type === 'error' ? 'alert' : 'status'}
        style={styles.message}
      >
        {text1}
      </LiveText>
      {action && (
        <Touchable
          style={layout.target}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text variant="button" tone="toastAction">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library keeps a hidden toast mounted, where its button could still be reached.
const renderToast = (toast: ToastProps): ReactElement | null =>
  toast.isVisible ? <ToastBody {...toast} /> : null;

const config: ToastConfig = {
  info: renderToast,
  error: renderToast,
  success: renderToast,
};

export function Toasts(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={config}
      position="bottom"
      bottomOffset={bottom + ABOVE_TABS}
    />
  );
}

const useStyles = themedStyles(colors => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    paddingHorizontal: SPACE.gutter,
    borderRadius: RADIUS.bar,
    backgroundColor: colors.toast,
    boxShadow: '0 4px 16px #00000040',
  },
  aboveTimerBar: { marginBottom: TIMER_BAR_HEIGHT },
  message: { flexShrink: 1, paddingVertical: 14 },
}));

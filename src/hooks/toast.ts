import Toast from 'react-native-toast-message';

export interface ToastAction {
  label: string;
  onPress(): void;
}

/** Toasts draw under sheets, so they suit what follows a sheet, not what happens in one. */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: message,
    visibilityTime: action ? 8000 : 3000,
    props: { action },
  });
}

export function showErrorToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'error',
    text1: message,
    visibilityTime: 8000,
    props: { action },
  });
}

export const WidgetPreviews = (): null => null;

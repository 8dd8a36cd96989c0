export function useWidgets(): void {}

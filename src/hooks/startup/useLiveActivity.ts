export function useLiveActivity(): void {}

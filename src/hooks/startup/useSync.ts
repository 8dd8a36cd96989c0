export function useSync(): void {}

export function useOfflinePrefetch() {}

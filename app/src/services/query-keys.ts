/** Server data lives in TanStack Query under these keys. Device data lives in `store/`. */
export const QUERY_KEYS = {
  catalog: ['catalog'],
  players: ['players'],
  playerResource: (playerId: string | null, name: string) => ['players', playerId, name],
  shareLink: (playerId: string | null, request: object) => ['players', playerId, 'share', request],
  sharedStore: (shareId: string) => ['shared-store', shareId],
  notificationPermission: ['notification-permission'],
} as const;

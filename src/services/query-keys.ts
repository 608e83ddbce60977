/**
 * Every query key of the app. Invalidation matches by prefix: `queryKeys.report(id)` also covers
 * that report's notes, and `queryKeys.map` covers every viewport.
 */
export const queryKeys = {
  me: ['me'],
  myReports: ['me', 'reports'],
  myLostPets: ['me', 'lostPets'],
  map: ['map'],
  mapPins: (params: object) => ['map', 'pins', params],
  mapItems: (params: object) => ['map', 'items', params],
  nearbyReports: (params: object) => ['map', 'nearby', params],
  mapNearby: ['map', 'nearby'],
  report: (reportId: string) => ['reports', reportId],
  reportNotes: (reportId: string) => ['reports', reportId, 'notes'],
  lostPets: ['lostPets'],
  lostPet: (lostPetId: string) => ['lostPets', lostPetId],
  sightings: (lostPetId: string) => ['lostPets', lostPetId, 'sightings'],
  notifications: ['notifications'],
  notificationPermission: ['notificationPermission'],
  cameraPermission: ['cameraPermission'],
  leaderboards: ['leaderboard'],
  leaderboard: (period: string) => ['leaderboard', period],
  places: (params: object) => ['places', params],
  hotline: (params: object) => ['hotline', params],
  cities: (params: object) => ['cities', params],
  about: (language: string) => ['about', language],
  blocks: ['blocks'],
  flags: ['flags'],
  flagList: (state: string) => ['flags', state],
} as const;

import type { ClaimMethod, NeedType } from '../../src/db/database.generated.js';
import type { DemoPhotoKey } from './demo-photos.js';
import type { DemoUserKey } from './demo-users.js';

export interface DemoAction {
  user: DemoUserKey;
  ageMinutes: number;
}

export interface DemoCase {
  ageMinutes: number;
  reason: string;
  flaggers: DemoUserKey[];
  comment?: string;
  /** Present when a moderator has resolved the case by hiding its target. */
  hiddenBy?: DemoAction;
}

export interface DemoNote extends DemoAction {
  body: string;
  moderationCase?: DemoCase;
}

export interface DemoMapItem extends DemoAction {
  position: { lat: number; lng: number };
  photos: DemoPhotoKey[];
}

export interface DemoReport extends DemoMapItem {
  need: NeedType;
  description: string;
  isEmergency?: boolean;
  notes?: DemoNote[];
  responder?: DemoAction;
  /** `photo_verified` makes the report helped; `owner_request` stays pending. */
  claim?: DemoAction & { method: ClaimMethod };
  withdrawalAgeMinutes?: number;
  /** Users with a nearby alert for this report in their inbox. */
  alertedUsers?: DemoUserKey[];
  moderationCase?: DemoCase;
}

export interface DemoSighting extends DemoMapItem {
  note: string;
}

export interface DemoLostPet extends DemoMapItem {
  name: string;
  species: string;
  description: string;
  contactNote: string;
  sightings?: DemoSighting[];
  reunionAgeMinutes?: number;
  moderationCase?: DemoCase;
}

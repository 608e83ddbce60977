import type { PermissionResponse } from 'expo';
import type { PermissionStatus } from '../permission.types';

export function toPermissionStatus({ status, canAskAgain }: PermissionResponse): PermissionStatus {
  if (status === 'denied') return canAskAgain ? 'denied' : 'blocked';
  return status === 'granted' ? 'granted' : 'undetermined';
}

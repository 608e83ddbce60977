import { z } from 'zod';
import type { Need } from '@/types/api.types';

export const NEED_TYPES = ['health', 'food_water', 'adoption'] as const satisfies Need[];

export const needSchema = z.enum(NEED_TYPES);
export const coordinateSchema = z.object({ lat: z.number(), lng: z.number() });

import { z } from 'zod';
import { criteriaFields, withOrderedRanges } from './criteria.js';
import { DAY } from './time.js';
import { GENDERS } from './vocabulary.js';

export const NEW_FOR = 7 * DAY;
export const RANKING_SIZE = 50;
export const POPULARITY = { perFavourite: 2, viewersPerPoint: 10, viewsCountFor: 30 * DAY };

export const searchFields = z.object({ gender: z.enum(GENDERS), ...criteriaFields });
export const searchSchema = withOrderedRanges(searchFields);

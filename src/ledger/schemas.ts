import * as v from 'valibot';
import {isAmount} from './amounts';
import {isDateKey} from './dates';
import {MAX_MEMO_LENGTH} from './limits';
import {isWithinLength} from './text';
import {BET_TYPES, RACE_NUMBERS, RACE_TYPES} from './types';
import {validateVenueName} from './venues';

// Bounds the size of a stored chunk. A UUID has 36 characters.
const MAX_ID_LENGTH = 64;

const TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])[T ](?:[01]\d|2[0-3]):[0-5]\d(?::[0-5]\d(?:\.\d{1,9})?)?(?:Z|[+-]\d\d:?\d\d)?$/;

function createTextSchema(isValid: (text: string) => boolean) {
  return v.custom<string>(value => typeof value === 'string' && isValid(value));
}

const idSchema = createTextSchema(id => id.length > 0 && id.length <= MAX_ID_LENGTH);
export const amountSchema = v.custom<number>(isAmount);
export const dateKeySchema = createTextSchema(isDateKey);
export const timestampSchema = createTextSchema(text => TIMESTAMP_PATTERN.test(text));

export const venueSchema = v.object({
  id: idSchema,
  raceType: v.picklist(RACE_TYPES),
  name: v.pipe(
    createTextSchema(name => validateVenueName(name) === undefined),
    v.trim(),
  ),
  hidden: v.boolean(),
});

export const entrySchema = v.object({
  id: idSchema,
  date: dateKeySchema,
  raceType: v.picklist(RACE_TYPES),
  venueId: idSchema,
  bought: amountSchema,
  payout: amountSchema,
  memo: createTextSchema(memo => isWithinLength(memo, MAX_MEMO_LENGTH)),
  raceNumber: v.optional(v.picklist(RACE_NUMBERS)),
  betType: v.optional(v.picklist(BET_TYPES)),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

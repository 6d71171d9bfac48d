/** How many of each kind one parent holds. */
export const MAX_COUNT = {
  period: 20,
  unit: 30,
  subject: 30,
  assessment: 50,
  group: 10,
  paper: 30,
  continuous: 30,
} as const;

export const MAX_NAME_LENGTH = 60;
export const MAX_DECIMALS = 6;
export const MAX_WEIGHT = 100;
export const MAX_SCORE = 10_000;
export const MIN_SCALE = 1;
export const MIN_SCALE_LOWER_IS_BETTER = 2;
export const MAX_SCALE = 1_000;
export const MAX_FAILED_SUBJECTS = 5;
export const MAX_CREDITS_TO_MOVE_UP = 600;

/** Android writes a value over about 2 MB, and then cannot read it back. */
export const MAX_PROFILE_BYTES = 1_700_000;

/** More than any phone's storage holds, even when the file has been indented. */
export const MAX_BACKUP_BYTES = 25_000_000;
/** Far more than a student has. Each is a row to draw and a write to make. */
export const MAX_BACKUP_PROFILES = 200;

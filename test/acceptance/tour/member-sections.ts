import { LOGGING_STOPS } from './logging-stops';
import { MEAL_STOPS } from './meal-stops';
import { PARTNER_STOPS } from './partner-stops';
import { PATH_STOPS } from './path-stops';
import { PROFILE_STOPS } from './profile-stops';
import { REVIEW_STOPS } from './review-stops';

/** The sections that need `openTourAccount`. They can run apart, or in this order. */
export const MEMBER_SECTIONS = {
  'Today and logs': LOGGING_STOPS,
  Meals: MEAL_STOPS,
  'History, Patterns and Library': REVIEW_STOPS,
  Path: PATH_STOPS,
  Profile: PROFILE_STOPS,
  Partners: PARTNER_STOPS,
};

export const MEMBER_STOPS = Object.values(MEMBER_SECTIONS).flat();

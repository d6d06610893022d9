export const METRES_PER_MILE = 1609.344
export const KJ_PER_KCAL = 4.184

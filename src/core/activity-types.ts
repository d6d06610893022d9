/** Every type that a store's code maps to. */
const TYPES = [
  'americanFootball',
  'archery',
  'australianFootball',
  'badminton',
  'barre',
  'baseball',
  'basketball',
  'bootCamp',
  'bowling',
  'boxing',
  'calisthenics',
  'climbing',
  'cooldown',
  'coreTraining',
  'cricket',
  'crossCountrySkiing',
  'curling',
  'cycling',
  'dance',
  'discSports',
  'diving',
  'elliptical',
  'equestrianSports',
  'exerciseClass',
  'fencing',
  'fishing',
  'fitnessGaming',
  'flexibility',
  'golf',
  'gymnastics',
  'handball',
  'handCycling',
  'highIntensityIntervalTraining',
  'hiking',
  'hockey',
  'hunting',
  'jumpRope',
  'kickboxing',
  'lacrosse',
  'martialArts',
  'mindAndBody',
  'mixedCardio',
  'multisport',
  'other',
  'paddleSports',
  'paragliding',
  'pickleball',
  'pilates',
  'play',
  'preparationAndRecovery',
  'racquetball',
  'rowing',
  'rugby',
  'running',
  'sailing',
  'skatingSports',
  'snowSports',
  'soccer',
  'softball',
  'squash',
  'stairClimbing',
  'stepTraining',
  'strengthTraining',
  'surfingSports',
  'swimming',
  'tableTennis',
  'taiChi',
  'tennis',
  'trackAndField',
  'transition',
  'volleyball',
  'walking',
  'waterFitness',
  'waterPolo',
  'waterSports',
  'wheelchair',
  'wrestling',
  'yoga',
] as const

export type ActivityType = typeof TYPES[number]

/** Other names for one activity, besides the indoor and outdoor variants. */
const OTHER_NAMES: Partial<Record<ActivityType, string[]>> = {
  cycling: ['cycle', 'biking', 'bikingStationary'],
  dance: ['cardioDance', 'socialDance', 'danceInspiredTraining'],
  diving: ['underwaterDiving'],
  mixedCardio: ['crossTraining', 'mixedMetabolicCardioTraining'],
  multisport: ['swimBikeRun'],
  rowing: ['rowingMachine'],
  running: ['run', 'runningTreadmill', 'treadmillRunning'],
  snowSports: ['downhillSkiing', 'snowboarding'],
  stairClimbing: ['stairs', 'stairClimbingMachine'],
  strengthTraining: ['traditionalStrengthTraining', 'functionalStrengthTraining', 'weightlifting'],
  swimming: ['swimmingPool', 'poolSwimming', 'swimmingOpenWater', 'openWaterSwimming'],
  walking: ['walk'],
  wheelchair: ['wheelchairWalkPace', 'wheelchairRunPace'],
}

/** Turns a table of each type's names or codes in a store into a look-up from those to the type. */
export function indexTypes<Code>(codes: Partial<Record<ActivityType, Code[]>>): Map<Code, string> {
  return new Map(Object.entries(codes).flatMap(([type, list]) => list.map(code => [code, type] as const)))
}

const TYPE_BY_NAME = [...TYPES.map(type => [type, type] as const), ...indexTypes(OTHER_NAMES)]
const TYPE_BY_LOWER_NAME = new Map(TYPE_BY_NAME.map(([name, type]) => [name.toLowerCase(), type]))

/** The one name under which an activity is matched and counted. An unknown name stays its own type. */
export function unifyType(name: string): string {
  const anywhere = name.normalize('NFKC').trim().toLowerCase().replace(/^(?:in|out)door|(?:in|out)door$/, '').trim()
  return TYPE_BY_LOWER_NAME.get(anywhere) ?? (anywhere || 'other')
}

const GROUND_SPORTS = new Set<string>([
  'crossCountrySkiing',
  'cycling',
  'equestrianSports',
  'handCycling',
  'hiking',
  'multisport',
  'paddleSports',
  'rowing',
  'running',
  'sailing',
  'skatingSports',
  'snowSports',
  'swimming',
  'walking',
  'wheelchair',
] satisfies ActivityType[])

/** False for games and gym work. What a step counter measures meanwhile is not their distance. */
export function coversGround(type: string): boolean {
  return GROUND_SPORTS.has(type)
}

/** A workout of no named sport may have been a run, so another record's distance can be its own. */
export function takesDistance(type: string): boolean {
  return type === 'other' || coversGround(type)
}

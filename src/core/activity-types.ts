import lowerCase from 'lodash/lowerCase'
import lowerFirst from 'lodash/lowerFirst'
import upperFirst from 'lodash/upperFirst'

/** Every type that a store's code maps to, with its Material Community icon. */
const ICONS = {
  americanFootball: 'football',
  archery: 'bow-arrow',
  australianFootball: 'football-australian',
  badminton: 'badminton',
  barre: 'human-female-dance',
  baseball: 'baseball',
  basketball: 'basketball',
  bootCamp: 'whistle-outline',
  bowling: 'bowling',
  boxing: 'boxing-glove',
  calisthenics: 'human-handsup',
  climbing: 'carabiner',
  cooldown: 'human-handsup',
  coreTraining: 'arm-flex',
  cricket: 'cricket',
  crossCountrySkiing: 'ski-cross-country',
  curling: 'curling',
  cycling: 'bike',
  dance: 'dance-ballroom',
  discSports: 'disc',
  diving: 'diving-scuba',
  elliptical: 'orbit',
  equestrianSports: 'horse-human',
  exerciseClass: 'whistle-outline',
  fencing: 'fencing',
  fishing: 'fish',
  fitnessGaming: 'gamepad-variant',
  flexibility: 'human-handsup',
  golf: 'golf',
  gymnastics: 'gymnastics',
  handball: 'handball',
  handCycling: 'wheelchair',
  highIntensityIntervalTraining: 'lightning-bolt',
  hiking: 'hiking',
  hockey: 'hockey-sticks',
  hunting: 'target',
  jumpRope: 'jump-rope',
  kickboxing: 'karate',
  lacrosse: 'hockey-sticks',
  martialArts: 'karate',
  mindAndBody: 'meditation',
  mixedCardio: 'heart-pulse',
  multisport: 'medal-outline',
  other: 'timer-outline',
  paddleSports: 'kayaking',
  paragliding: 'paragliding',
  pickleball: 'table-tennis',
  pilates: 'yoga',
  play: 'human-handsup',
  preparationAndRecovery: 'human-handsup',
  racquetball: 'racquetball',
  rowing: 'rowing',
  rugby: 'rugby',
  running: 'run',
  sailing: 'sail-boat',
  skatingSports: 'skate',
  snowSports: 'ski',
  soccer: 'soccer',
  softball: 'baseball',
  squash: 'racquetball',
  stairClimbing: 'stairs-up',
  stepTraining: 'stairs-up',
  strengthTraining: 'dumbbell',
  surfingSports: 'surfing',
  swimming: 'swim',
  tableTennis: 'table-tennis',
  taiChi: 'meditation',
  tennis: 'tennis',
  trackAndField: 'run-fast',
  transition: 'timer-outline',
  volleyball: 'volleyball',
  walking: 'walk',
  waterFitness: 'waves',
  waterPolo: 'water-polo',
  waterSports: 'waves',
  wheelchair: 'wheelchair',
  wrestling: 'kabaddi',
  yoga: 'yoga',
} as const

export type ActivityType = keyof typeof ICONS
type ActivityIcon = typeof ICONS[ActivityType]

/** Labels that are not simply the name in words. */
const LABELS = new Map<string, string>([
  ['crossCountrySkiing', 'Nordic skiing'],
  ['equestrianSports', 'Horse riding'],
  ['highIntensityIntervalTraining', 'HIIT'],
  ['preparationAndRecovery', 'Recovery'],
  ['skatingSports', 'Skating'],
  ['surfingSports', 'Surfing'],
] satisfies [ActivityType, string][])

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

const TYPE_BY_OTHER_NAME = indexTypes(OTHER_NAMES)

/** The one name under which an activity is matched and counted. An unknown name stays its own type. */
export function unifyType(name: string): string {
  const anywhere = lowerFirst(name.replace(/^(?:in|out)door(?=[A-Z])|(?:In|Out)door$/, ''))
  return TYPE_BY_OTHER_NAME.get(anywhere) ?? (anywhere || 'other')
}

export function typeLabel(type: string): string {
  return LABELS.get(type) ?? (upperFirst(lowerCase(type)) || type)
}

export function typeIcon(type: string): ActivityIcon {
  return Object.hasOwn(ICONS, type) ? ICONS[type as ActivityType] : ICONS.other
}

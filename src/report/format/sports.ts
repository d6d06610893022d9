import lowerCase from 'lodash/lowerCase'
import memoize from 'lodash/memoize'
import upperFirst from 'lodash/upperFirst'

import type { ActivityType } from '@/core/activity-types'

/** Each type's family, which gives it its colour, and its Material Community icon. */
const SPORTS = {
  americanFootball: ['games', 'football'],
  archery: ['outdoors', 'bow-arrow'],
  australianFootball: ['games', 'football-australian'],
  badminton: ['games', 'badminton'],
  barre: ['mindAndBody', 'human-female-dance'],
  baseball: ['games', 'baseball'],
  basketball: ['games', 'basketball'],
  bootCamp: ['cardio', 'whistle-outline'],
  bowling: ['games', 'bowling'],
  boxing: ['cardio', 'boxing-glove'],
  calisthenics: ['strength', 'human-handsup'],
  climbing: ['strength', 'carabiner'],
  cooldown: ['mindAndBody', 'human-handsup'],
  coreTraining: ['strength', 'arm-flex'],
  cricket: ['games', 'cricket'],
  crossCountrySkiing: ['snow', 'ski-cross-country'],
  curling: ['snow', 'curling'],
  cycling: ['cycling', 'bike'],
  dance: ['cardio', 'dance-ballroom'],
  discSports: ['games', 'disc'],
  diving: ['water', 'diving-scuba'],
  elliptical: ['cardio', 'orbit'],
  equestrianSports: ['outdoors', 'horse-human'],
  exerciseClass: ['cardio', 'whistle-outline'],
  fencing: ['cardio', 'fencing'],
  fishing: ['outdoors', 'fish'],
  fitnessGaming: ['cardio', 'gamepad-variant'],
  flexibility: ['mindAndBody', 'human-handsup'],
  golf: ['games', 'golf'],
  gymnastics: ['strength', 'gymnastics'],
  handball: ['games', 'handball'],
  handCycling: ['cycling', 'wheelchair'],
  highIntensityIntervalTraining: ['cardio', 'lightning-bolt'],
  hiking: ['outdoors', 'hiking'],
  hockey: ['games', 'hockey-sticks'],
  hunting: ['outdoors', 'target'],
  jumpRope: ['cardio', 'jump-rope'],
  kickboxing: ['cardio', 'karate'],
  lacrosse: ['games', 'hockey-sticks'],
  martialArts: ['cardio', 'karate'],
  mindAndBody: ['mindAndBody', 'meditation'],
  mixedCardio: ['cardio', 'heart-pulse'],
  multisport: ['running', 'medal-outline'],
  other: ['other', 'timer-outline'],
  paddleSports: ['water', 'kayaking'],
  paragliding: ['outdoors', 'paragliding'],
  pickleball: ['games', 'table-tennis'],
  pilates: ['mindAndBody', 'yoga'],
  play: ['games', 'human-handsup'],
  preparationAndRecovery: ['mindAndBody', 'human-handsup'],
  racquetball: ['games', 'racquetball'],
  rowing: ['cardio', 'rowing'],
  rugby: ['games', 'rugby'],
  running: ['running', 'run'],
  sailing: ['water', 'sail-boat'],
  skatingSports: ['snow', 'skate'],
  snowSports: ['snow', 'ski'],
  soccer: ['games', 'soccer'],
  softball: ['games', 'baseball'],
  squash: ['games', 'racquetball'],
  stairClimbing: ['cardio', 'stairs-up'],
  stepTraining: ['cardio', 'stairs-up'],
  strengthTraining: ['strength', 'dumbbell'],
  surfingSports: ['water', 'surfing'],
  swimming: ['water', 'swim'],
  tableTennis: ['games', 'table-tennis'],
  taiChi: ['mindAndBody', 'meditation'],
  tennis: ['games', 'tennis'],
  trackAndField: ['running', 'run-fast'],
  transition: ['running', 'timer-outline'],
  volleyball: ['games', 'volleyball'],
  walking: ['walking', 'walk'],
  waterFitness: ['water', 'waves'],
  waterPolo: ['water', 'water-polo'],
  waterSports: ['water', 'waves'],
  wheelchair: ['walking', 'wheelchair'],
  wrestling: ['cardio', 'kabaddi'],
  yoga: ['mindAndBody', 'yoga'],
} as const satisfies Record<ActivityType, [string, string]>

type Entry = typeof SPORTS[ActivityType]
export type SportFamily = Entry[0]

export interface Sport {
  name: string
  /** Its name after an amount, as in "12 km running". Empty for a workout of no named sport. */
  word: string
  /** What one workout of it is called, where there is a word for that. */
  noun?: string
  family: SportFamily
  icon: Entry[1]
}

/** Labels that are not simply the name in words. */
const LABELS = new Map<string, string>([
  ['crossCountrySkiing', 'Nordic skiing'],
  ['equestrianSports', 'Horse riding'],
  ['highIntensityIntervalTraining', 'HIIT'],
  ['preparationAndRecovery', 'Recovery'],
  ['skatingSports', 'Skating'],
  ['surfingSports', 'Surfing'],
] satisfies [ActivityType, string][])

const NOUNS = new Map<string, string>([
  ['cycling', 'ride'],
  ['hiking', 'hike'],
  ['running', 'run'],
  ['swimming', 'swim'],
  ['walking', 'walk'],
] satisfies [ActivityType, string][])

const KEEPS_ITS_CAPITAL = /^(?:American|Australian|HIIT|Nordic)\b/

export const sportOf = memoize((type: string): Sport => {
  const [family, icon] = Object.hasOwn(SPORTS, type) ? SPORTS[type as ActivityType] : SPORTS.other
  const name = LABELS.get(type) ?? (upperFirst(lowerCase(type)) || type)
  const word = KEEPS_ITS_CAPITAL.test(name) ? name : name.toLowerCase().replace(/^other$| training$/, '')
  return { name, word, noun: NOUNS.get(type), family, icon }
})

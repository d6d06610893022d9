import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'

const folder = mkdtempSync(path.join(tmpdir(), 'recap-'))
afterAll(() => rmSync(folder, { recursive: true }))

const RUN = {
  id: 'a',
  activityType: 'running',
  start: '2025-03-02T06:00:00Z',
  end: '2025-03-02T06:30:00Z',
  durationSec: 1799.5,
  distanceM: 5000,
  energyKcal: null,
  sourceId: 'watch',
  sourceName: 'Watch',
  isFromWatch: true,
}
const GOOD = JSON.stringify({ sources: [{ id: 'watch', name: 'Watch' }], workouts: [RUN], quantities: [], sleep: [] })

function recap({ text = GOOD, TZ = 'Europe/Berlin', ...options } = {}) {
  const file = path.join(folder, text === null ? 'absent.json' : 'data.json')
  if (text !== null)
    writeFileSync(file, text)
  const flags = Object.entries({
    kind: 'week',
    date: '2025-03-03',
    now: '2025-03-05T14:00:00+01:00',
    ...options,
  }).flatMap(([name, value]) => (value ? [`--${name}`, value] : []))
  return spawnSync(process.execPath, ['--import', 'tsx', 'scripts/recap.ts', file, ...flags], {
    encoding: 'utf8',
    env: { ...process.env, TZ },
  })
}

it('prints the recap unrounded, with local ISO times', () => {
  expect(JSON.parse(recap({ 'text': `\uFEFF${GOOD}`, 'week-start': 'sun' }).stdout)).toMatchObject({
    period: {
      kind: 'week',
      start: '2025-03-02',
      end: '2025-03-09',
      inProgress: true,
      elapsedEnd: '2025-03-05T14:00:00+01:00',
    },
    totalDurationSec: 1799.5,
    workouts: [{ start: '2025-03-02T07:00:00+01:00', mergedFrom: [] }],
    daily: ['02', '03', '04', '05'].map(day => ({
      date: `2025-03-${day}`,
      steps: null,
      energyKcal: null,
      sleepSec: null,
    })),
    previous: { workoutCount: 0 },
  })
})

it('excludes a source', () => {
  expect(JSON.parse(recap({ 'week-start': 'sun', 'exclude': 'watch' }).stdout).workoutCount).toBe(0)
})

it.each([
  [{ text: null }, 'no such file'],
  [{ text: '{\n"sources": oops' }, 'not valid JSON'],
  [{ text: GOOD.replace('1799.5', '"long"') }, 'workouts[0].durationSec'],
  [{ kind: 'decade' }, '--kind is "decade"'],
  [{ date: '2025-02-30' }, '--date is "2025-02-30"'],
  [{ now: '' }, '--now is missing'],
  [{ date: '2025-03-10' }, 'in the future'],
  [{ exclude: 'wach' }, '--exclude is "wach"'],
  [{ colour: 'red' }, '--colour'],
  [{ TZ: 'Mars/Olympus' }, 'TZ is "Mars/Olympus"'],
])('refuses %j in one line', (input, cause) => {
  const { status, stdout, stderr } = recap(input)
  expect([status, stdout, stderr.trim().split('\n').length]).toEqual([1, '', 1])
  expect(stderr).toContain(cause)
})

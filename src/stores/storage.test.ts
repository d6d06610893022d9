import formatOne from '@test/fixtures/storage-format-1.json'

// Stores are plain state here, so their hooks can be read outside React.
jest.mock('react', () => ({
  ...jest.requireActual('react'),
  useSyncExternalStore: (_, read) => read(),
  useCallback: callback => callback,
  useDebugValue: () => {},
}))

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2025-03-05T13:00Z') }))

function restart(entries = Object.fromEntries(stored)) {
  globalThis.stored = new Map(Object.entries(entries))
  jest.resetModules()
  return Object.assign(
    {},
    ...[
      'settings',
      'card-options',
      'export-options',
      'exclusions',
      '../lib/first-grant',
      '../lib/stored-json',
      'notes',
      'toast',
    ].map(name => require(`./${name}`)),
  )
}

function choicesOf(app) {
  return {
    settings: app.useSettings(),
    card: app.useCardOptions(),
    export: app.useExportOptions(),
    excluded: app.useExclusions().sources,
    firstGrant: app.firstGrant.read(),
    notes: ['week:2025-03-02', 'year:2024-01-01'].map(app.useNote),
  }
}

const STORED = {
  settings: { weekStart: 'sun', distanceUnit: 'mi', energyUnit: 'kJ', onboarded: true },
  card: {
    showWorkouts: true,
    showTypes: false,
    showDaily: true,
    showSleep: false,
    showComparison: true,
    theme: 'dark',
  },
  export: { includeNote: false, includeDaily: true, questionId: 'compare' },
  excluded: [{ id: 'com.example.trail', name: 'Trail' }],
  firstGrant: 1741179600000,
  notes: ['Первая строка\nQuestion 🏃‍♀️ <b>bold</b>', 'A good year.'],
}
const ALL_HIDDEN = {
  showWorkouts: false,
  showTypes: false,
  showDaily: false,
  showSleep: false,
  showComparison: false,
  theme: 'light',
}

it('opens what format 1 stored, whole and without rewriting it', () => {
  expect(choicesOf(restart(formatOne))).toEqual(STORED)
  expect(Object.fromEntries(stored)).toEqual(formatOne)
})

it('writes format 1', () => {
  const app = restart({})
  app.useSettings.setState(STORED.settings)
  app.useCardOptions.setState(STORED.card)
  app.useExportOptions.setState(STORED.export)
  app.setExcluded(STORED.excluded[0], true)
  app.firstGrant.write(STORED.firstGrant)
  app.editNote('week:2025-03-02', STORED.notes[0])
  app.editNote('year:2024-01-01', STORED.notes[1])
  app.saveNotes()
  const cardOptions = formatOne['card-options'].replace('"theme"', '"showComparison":true,"theme"')
  expect(Object.fromEntries(stored)).toEqual({ ...formatOne, 'card-options': cardOptions })
})

it.each([
  [
    'settings',
    '{"weekStart":"sun","distanceUnit":7,"energyUnit":"kJ","onboarded":true}',
    { settings: { ...STORED.settings, distanceUnit: 'km' } },
  ],
  [
    'settings',
    '{"weekSt',
    { settings: { weekStart: 'mon', distanceUnit: 'km', energyUnit: 'kcal', onboarded: false } },
  ],
  ['card-options', '', { card: ALL_HIDDEN }],
  ['card-options', 'null', { card: ALL_HIDDEN }],
  ['card-options', '{"showTypes":false,"showSleep":"true","theme":"dark"}', {}],
  ['card-options', '{"showTypes":false,"showSleep":false,"theme":"dark","showPulse":true}', {}],
  ['export-options', '[]', { export: { includeNote: false, includeDaily: false, questionId: null } }],
  ['export-options', '{"includeNote":"false","includeDaily":true,"questionId":"compare"}', {}],
  [
    'excluded-sources',
    '{"sources":[3,{"id":"a","name":5},{"id":"b","name":"B"}]}',
    {
      excluded: [
        { id: 'a', name: 'a' },
        { id: 'b', name: 'B' },
      ],
    },
  ],
  ['note:week:2025-03-02', '{"text":4}', { notes: ['', 'A good year.'] }],
  ['note:year:2024-01-01', '{"text":"A good year.","updatedAt":false}', {}],
])('with %s damaged as %j, falls back for that alone', (key, damaged, fallback) => {
  expect(choicesOf(restart({ ...formatOne, [key]: damaged }))).toEqual({ ...STORED, ...fallback })
  expect(stored.get(key)).toBe(damaged)
})

it('resets the notes and nothing else', () => {
  const app = restart(formatOne)
  app.editNote('day:2025-03-05', 'Not yet saved')
  app.resetNotes()
  app.saveNotes()
  expect([...stored.keys()]).toEqual(Object.keys(formatOne).filter(key => !key.startsWith('note:')))
  expect(choicesOf(app)).toEqual({ ...STORED, notes: ['', ''] })
})

it('keeps a note whose write fails, says so, and saves it at the next chance', () => {
  const app = restart({})
  jest.spyOn(stored, 'set').mockImplementationOnce(() => {
    throw new Error('Disk full')
  })
  app.editNote('day:2025-03-05', 'Keep me')
  app.saveNotes()
  expect([app.useNote('day:2025-03-05'), app.useToast().message]).toEqual([
    'Keep me',
    expect.stringContaining('Couldn’t save'),
  ])
  expect(app.useNoteFailed('day:2025-03-05')).toBe(true)
  app.saveNotes()
  expect([app.useNoteFailed('day:2025-03-05'), app.useToast().message]).toEqual([false, null])
  expect(restart().useNote('day:2025-03-05')).toBe('Keep me')
})

it('removes a note that was emptied', () => {
  const app = restart(formatOne)
  app.editNote('year:2024-01-01', '  ')
  app.saveNotes()
  expect(stored.has('note:year:2024-01-01')).toBe(false)
})

it('does not bring up the other week start\'s note when a week\'s own is cleared, nor after a restart', () => {
  const shownIn = (app, start) => app.useNote(app.useNoteKey({ kind: 'week', start: Date.parse(`${start}T00:00`) }))
  const app = restart({ ...formatOne, 'note:week:2025-03-03': '{"text":"From Monday"}' })
  app.editNote('week:2025-03-03', '')
  app.saveNotes()
  for (const run of [app, restart()])
    expect([shownIn(run, '2025-03-03'), shownIn(run, '2025-03-02')]).toEqual(['', STORED.notes[0]])
})

it('reads nothing of a newer format, and writes nothing over it', () => {
  const newer = { ...formatOne, 'format-version': '2' }
  const app = restart(newer)
  app.useSettings.setState({ weekStart: 'mon' })
  app.editNote('year:2024-01-01', 'Overwritten')
  app.saveNotes()
  app.resetNotes()
  app.firstGrant.write(null)
  expect([app.storageProblem, Object.fromEntries(stored)]).toEqual(['newerFormat', newer])
})

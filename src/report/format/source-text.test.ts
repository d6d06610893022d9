import { distinctName, suppliesText } from './source-text'

it('says what a source supplies', () => {
  expect([['workouts', 'sleep'], ['activeEnergy'], ['steps', 'timeInBed'], [], null].map(suppliesText))
    .toEqual(['Workouts, sleep', 'Active energy', 'Steps, time in bed', 'No recent data found', 'Not read yet'])
})

it.each([
  [['a', 'b'], ['Watch (a)', 'Watch (b)']],
  [['com.apple.health.81AF20C3', 'com.apple.health.77B0912E'], ['Watch (…AF20C3)', 'Watch (…B0912E)']],
  [['com.one.tracker', 'com.two.tracker'], ['Watch (…e.tracker)', 'Watch (…o.tracker)']],
  [['alone'], ['Watch']],
])('tells apart %j under one name', (ids, names) => {
  const sources = [...ids.map(id => ({ id, name: 'Watch' })), { id: 'ring', name: 'Ring' }]
  expect(sources.map(source => distinctName(source, sources))).toEqual([...names, 'Ring'])
})

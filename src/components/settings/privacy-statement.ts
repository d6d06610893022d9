export const DISCLAIMER = 'Workout Recap is not a medical device and gives no medical advice.'

export const PRIVACY_TEXT = [
  'Workout Recap reads workouts, steps, active energy, distance and sleep from your phone’s health store to '
  + 'calculate your recaps. It never changes that data.',
  'Everything is calculated on this phone. There is no account, no internet use, no advertising, no analytics '
  + 'and no AI.',
  'Health data is held in memory only. The app stores your settings and notes, and a card that you share stays '
  + 'in its cache until the next launch. On an iPhone, your settings and notes are part of the phone’s own backup.',
  'A card or an export leaves the app only when you tap Share or Copy. You can withdraw Health access at any time '
  + 'in the system’s settings.',
]

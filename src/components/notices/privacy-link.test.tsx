import { launchApp, settle, tap } from '@test/phone-app'
import { android } from '@test/phone-readers'
import { behaveAs, moveTo, readFrom } from '@test/phone-store'
import { router } from 'expo-router'
import { act, screen } from 'expo-router/testing-library'

import { platformStore } from '@/health/platform-store'

// The link brings the app's one activity to the front, which closes the dialog with nothing granted.
describe.each([
  ['the access notice', true, 'Allow access'],
  ['Onboarding', false, 'Allow Health access'],
])('the privacy link in a dialog that %s opened', (_, onboarded, button) => {
  it.each(['link', 'answer'])('leaves the policy on screen when the %s arrives first', async (first) => {
    behaveAs('android')
    platformStore.openAccessSettings.mockClear()
    await launchApp({}, { onboarded })
    let closeDialog
    const dialog = () => new Promise(resolve => closeDialog = resolve)
    const phone = android({}, '2025-03-05T14:00', { granted: [], dialog })
    await readFrom(phone)
    await tap(button)
    await moveTo('background', phone)

    const openLink = () => router.navigate('/privacy')
    for (const event of first === 'link' ? [openLink, closeDialog] : [closeDialog, openLink]) {
      act(() => void event())
      await settle()
    }
    await moveTo('active', phone)
    expect(platformStore.openAccessSettings).not.toHaveBeenCalled()
    expect(screen).toHavePathname('/privacy')
    await tap('Back')
    await settle()
    expect(screen.getByText('Health access is off')).toBeOnTheScreen()
  })
})

import { Share } from 'react-native'

/**
 * Cancelling the sheet is no error, though a browser reports it as one. On iOS this never settles once a chosen
 * activity is cancelled, so nothing may wait for it.
 */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text }).catch((error: Error) => {
    if (error.name !== 'AbortError')
      throw error
  })
}

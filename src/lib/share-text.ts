import { Share } from 'react-native'

/** Cancelling the sheet is no error, though a browser reports it as one. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text }).catch((error: Error) => {
    if (error.name !== 'AbortError')
      throw error
  })
}

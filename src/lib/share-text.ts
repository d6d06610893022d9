import { setStringAsync } from 'expo-clipboard'
import { Share } from 'react-native'

export async function copyText(text: string): Promise<void> {
  if (!await setStringAsync(text))
    throw new Error('The clipboard refused the text')
}

/** Cancelling the sheet is no error, though a browser reports it as one. */
export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text }).catch((error: Error) => {
    if (error.name !== 'AbortError')
      throw error
  })
}

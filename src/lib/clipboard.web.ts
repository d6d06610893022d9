/** In a browser expo-clipboard reports success even when the text was refused. */
export async function copyText(text: string): Promise<void> {
  await navigator.clipboard.writeText(text)
}

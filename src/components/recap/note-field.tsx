import { useFocusEffect } from 'expo-router'
import { useState } from 'react'
import { TextInput } from 'react-native'

import { Label } from '@/components/ui/label'
import { NOTE_LIMIT, noteLength } from '@/core/notes'
import { schemeStyles, useColors } from '@/hooks/use-colors'
import { MANUAL_TEXT_SCALE } from '@/lib/text-scale'
import { formatCount } from '@/report/measures'
import { editNote, saveNotes, useNote } from '@/stores/notes'
import { TEXT_LOOKS } from '@/theme/fonts'
import { CORNER, GAP } from '@/theme/metrics'

import type { ReactElement } from 'react'

const useStyles = schemeStyles(colors => ({
  field: {
    height: 120,
    padding: GAP.m,
    borderRadius: CORNER.inner,
    backgroundColor: colors.inset,
    color: colors.ink,
    fontFamily: TEXT_LOOKS.body.fontFamily,
    fontSize: TEXT_LOOKS.body.fontSize * MANUAL_TEXT_SCALE,
    textAlignVertical: 'top',
  },
  counter: { alignSelf: 'flex-end' },
}))

function saveOnLeaving(): () => void {
  return saveNotes
}

/** Saves when it is removed. `onUse` is called on focus and on each edit. */
export function NoteField({ periodKey, onUse }: { periodKey: string, onUse: () => void }): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const text = useNote(periodKey)
  const [excess, setExcess] = useState(0)
  useFocusEffect(saveOnLeaving)

  // An edit past the limit is refused whole. `maxLength` would cut a paste without a word.
  function edit(edited: string): void {
    onUse()
    const over = noteLength(edited) - Math.max(NOTE_LIMIT, noteLength(text))
    setExcess(over)
    if (over <= 0)
      editNote(periodKey, edited)
  }

  return (
    <>
      <TextInput
        multiline
        aria-label="Note for this period"
        placeholder="How did it go?"
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={edit}
        onFocus={onUse}
        onBlur={saveNotes}
        maxFontSizeMultiplier={2}
        style={styles.field}
      />
      {excess > 0 && <Label role="alert" look="smallStrong">{`Not added: that would be ${formatCount(excess)} over the limit of ${formatCount(NOTE_LIMIT)} characters.`}</Label>}
      <Label look="fine" tone="muted" tabular style={styles.counter}>{`${formatCount(noteLength(text))} / ${formatCount(NOTE_LIMIT)}`}</Label>
    </>
  )
}

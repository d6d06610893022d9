import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'
import { TextInput } from 'react-native'

import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { Row } from '@/components/ui/row'
import { NOTE_LIMIT, noteLength } from '@/core/notes'
import { schemeStyles, useColors } from '@/hooks/use-colors'
import { errorHaptic } from '@/lib/haptics'
import { MANUAL_TEXT_SCALE } from '@/lib/text-scale'
import { formatCount } from '@/report/measures'
import { periodTitle } from '@/report/period-text'
import { useMoment } from '@/stores/moment'
import { editNote, saveNotes, useNote, useNoteKey } from '@/stores/notes'
import { stayOnPeriod } from '@/stores/selection'
import { TEXT_LOOKS } from '@/theme/fonts'
import { CORNER, GAP } from '@/theme/metrics'

import type { Period } from '@/core/types'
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
}))

/** Give each period's panel its own `key`, so that neither a late keystroke nor Undo can carry text into another period. */
export function NotePanel({ period }: { period: Period }): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const shownKey = useNoteKey(period)
  // Held while the field has focus, so that emptying a week's note does not bring its twin's under the cursor.
  const [writingKey, setWritingKey] = useState<string | null>(null)
  const noteKey = writingKey ?? shownKey
  const text = useNote(noteKey)
  const [excess, setExcess] = useState(0)

  useFocusEffect(useCallback(() => () => {
    saveNotes()
    setExcess(0)
    setWritingKey(null)
  }, []))
  useEffect(() => writingKey === null ? undefined : useMoment.subscribe((_, before) => stayOnPeriod(before.now)), [writingKey])

  // An edit past the limit is refused whole. `maxLength` would cut a paste without a word.
  function edit(edited: string): void {
    const over = noteLength(edited) - Math.max(NOTE_LIMIT, noteLength(text))
    setExcess(over)
    setWritingKey(noteKey)
    if (over > 0)
      errorHaptic()
    else
      editNote(noteKey, edited)
  }

  function leave(): void {
    saveNotes()
    setWritingKey(null)
  }

  return (
    <Panel title="Note" icon="pencil-outline">
      <TextInput
        multiline
        aria-label="Note for this period"
        placeholder="How did it go?"
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={edit}
        onFocus={() => setWritingKey(noteKey)}
        onBlur={leave}
        maxFontSizeMultiplier={2}
        style={styles.field}
      />
      {excess > 0 && <Label role="alert" look="smallStrong">{`Not added: that would be ${formatCount(excess)} over the limit of ${formatCount(NOTE_LIMIT)} characters.`}</Label>}
      <Row spread wrap>
        <Label look="fine" tone="muted">{`For ${periodTitle(period, null)}`}</Label>
        <Label look="fine" tone="muted" tabular>{`${formatCount(noteLength(text))} / ${formatCount(NOTE_LIMIT)}`}</Label>
      </Row>
    </Panel>
  )
}

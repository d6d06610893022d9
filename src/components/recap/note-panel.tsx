import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react'
import { TextInput } from 'react-native'

import { AnnouncedLabel } from '@/components/ui/announced-label'
import { Label } from '@/components/ui/label'
import { Panel } from '@/components/ui/panel'
import { PillButton } from '@/components/ui/pill-button'
import { Row } from '@/components/ui/row'
import { NOTE_LIMIT, noteLength } from '@/core/notes'
import { placeCaret } from '@/lib/caret'
import { errorHaptic } from '@/lib/haptics'
import { MANUAL_TEXT_SCALE } from '@/lib/text-scale'
import { formatCount } from '@/report/format/amounts'
import { periodTitle } from '@/report/format/period-text'
import { useMoment } from '@/stores/moment'
import { editNote, saveNotes, useNote, useNoteFailed, useNoteKey } from '@/stores/notes'
import { stayOnPeriod } from '@/stores/selection'
import { TEXT_VARIANTS } from '@/theme/fonts'
import { CORNER, GAP } from '@/theme/metrics'
import { schemeStyles, useColors } from '@/theme/scheme'

import type { Period } from '@/core/types'
import type { ReactElement, RefObject } from 'react'

interface NotePanelProps {
  period: Period
  fieldRef: RefObject<TextInput | null>
}

const useStyles = schemeStyles(colors => ({
  field: {
    height: 120,
    padding: GAP.m,
    borderRadius: CORNER.inner,
    backgroundColor: colors.inset,
    color: colors.ink,
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize * MANUAL_TEXT_SCALE,
    textAlignVertical: 'top',
  },
}))

const LIMIT_TEXT = formatCount(NOTE_LIMIT)

function refusalText(excess: number): string {
  return `Not added: that would be ${formatCount(excess)} over the limit of ${LIMIT_TEXT} characters.`
}

function Alert({ text }: { text: string }): ReactElement {
  return <AnnouncedLabel role="alert" variant="smallStrong">{text}</AnnouncedLabel>
}

/** Give each period's panel its own `key`, so that no late keystroke or Undo carries text into another period. */
export function NotePanel({ period, fieldRef }: NotePanelProps): ReactElement {
  const colors = useColors()
  const styles = useStyles()
  const noteKey = useNoteKey(period)
  const text = useNote(noteKey)
  const failed = useNoteFailed(noteKey)
  const [writing, setWriting] = useState(false)
  const [refusal, setRefusal] = useState<{ excess: number, start: number, end: number } | null>(null)
  const caretRef = useRef({ start: 0, end: 0 })

  function leave(): void {
    saveNotes()
    setWriting(false)
    setRefusal(null)
  }

  useFocusEffect(useCallback(() => leave, []))
  useEffect(() => writing ? useMoment.subscribe((_, before) => stayOnPeriod(before.now)) : undefined, [writing])
  // Putting the text back moves the caret to its end.
  useLayoutEffect(() => {
    if (refusal && fieldRef.current)
      placeCaret(fieldRef.current, refusal.start, refusal.end)
  }, [refusal, fieldRef])

  // An edit past the limit is refused whole. `maxLength` would cut a paste without a word.
  function edit(edited: string): void {
    const excess = noteLength(edited) - Math.max(NOTE_LIMIT, noteLength(text))
    setRefusal(excess > 0 ? { excess, ...caretRef.current } : null)
    setWriting(true)
    if (excess > 0)
      errorHaptic()
    else
      editNote(noteKey, edited)
  }

  return (
    <Panel title="Note" icon="pencil-outline">
      <TextInput
        ref={fieldRef}
        multiline
        aria-label="Note for this period"
        placeholder="How did it go?"
        placeholderTextColor={colors.muted}
        value={text}
        onChangeText={edit}
        onSelectionChange={event => caretRef.current = event.nativeEvent.selection}
        onFocus={() => setWriting(true)}
        onBlur={leave}
        maxFontSizeMultiplier={2}
        style={styles.field}
      />
      {refusal && <Alert text={refusalText(refusal.excess)} />}
      {failed && <Alert text="Not saved. This text is lost if the app closes." />}
      {failed && <PillButton label="Save again" onPress={saveNotes} />}
      <Row spread wrap>
        <Label variant="fine" tone="muted">{`For ${periodTitle(period, null)}`}</Label>
        <Label variant="fine" tone="muted" tabular>{`${formatCount(noteLength(text))} / ${LIMIT_TEXT}`}</Label>
      </Row>
    </Panel>
  )
}

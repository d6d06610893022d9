import { useState } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/ui/icon'
import { Label } from '@/components/ui/label'
import { Row } from '@/components/ui/row'
import { Tappable } from '@/components/ui/tappable'
import { QUESTIONS } from '@/report/export/text'
import { useExportOptions } from '@/stores/export-options'
import { GAP } from '@/theme/metrics'
import { schemeStyles } from '@/theme/scheme'

import type { ReactElement } from 'react'

const CHOICES = [{ id: null, text: 'None' }, ...QUESTIONS]

const useStyles = schemeStyles(() => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.m, paddingVertical: GAP.s },
  text: { flex: 1 },
}))

/** One row until it is opened, which leaves room for the preview above Copy on a small phone. */
export function QuestionPicker(): ReactElement {
  const styles = useStyles()
  const [open, setOpen] = useState(false)
  const questionId = useExportOptions(options => options.questionId)
  const chosen = CHOICES.find(choice => choice.id === questionId) ?? CHOICES[0]

  function pick(id: string | null): void {
    useExportOptions.setState({ questionId: id })
    setOpen(false)
  }

  return (
    <>
      <Tappable label={`Question: ${chosen.text}`} expanded={open} onPress={() => setOpen(!open)} style={styles.row}>
        <Row wrap spread style={styles.text}>
          <Label variant="strong">Question</Label>
          <Label variant="small" tone="muted">{chosen.text}</Label>
        </Row>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} tone="muted" />
      </Tappable>
      {open && (
        <View role="radiogroup" aria-label="Question for the assistant">
          {CHOICES.map(choice => (
            <Tappable
              key={choice.text}
              preventDoubleTap
              role="radio"
              label={choice.text}
              checked={choice === chosen}
              onPress={() => pick(choice.id)}
              style={styles.row}
            >
              {choice === chosen ? <Icon name="radiobox-marked" tone="accent" /> : <Icon name="radiobox-blank" />}
              <Label variant="small">{choice.text}</Label>
            </Tappable>
          ))}
        </View>
      )}
    </>
  )
}

import { View } from 'react-native'

import { Glyph } from '@/components/ui/glyph'
import { Label } from '@/components/ui/label'
import { Tappable } from '@/components/ui/tappable'
import { QUESTIONS } from '@/core/export-text'
import { useExportOptions } from '@/stores/export-options'
import { GAP } from '@/theme/metrics'

import type { ReactElement } from 'react'

const CHOICES = [{ id: null, text: 'No question' }, ...QUESTIONS]

export function QuestionPicker(): ReactElement {
  const questionId = useExportOptions(options => options.questionId)
  const chosen = CHOICES.find(choice => choice.id === questionId) ?? CHOICES[0]
  return (
    <View role="radiogroup" aria-label="Question for the assistant">
      {CHOICES.map(choice => (
        <Tappable
          key={choice.text}
          role="radio"
          label={choice.text}
          checked={choice === chosen}
          onPress={() => useExportOptions.setState({ questionId: choice.id })}
          style={{ flexDirection: 'row', alignItems: 'center', gap: GAP.m, paddingVertical: 2 }}
        >
          <Glyph name={choice === chosen ? 'radiobox-marked' : 'radiobox-blank'} tone={choice === chosen ? 'accent' : 'muted'} />
          <Label look="small">{choice.text}</Label>
        </Tappable>
      ))}
    </View>
  )
}

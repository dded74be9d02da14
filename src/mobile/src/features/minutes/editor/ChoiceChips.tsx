import { StyleSheet } from 'react-native'
import { ChipButton } from '#src/components/Chip.tsx'
import type { SelectOption } from '#src/components/Select.tsx'
import { Row } from '#src/components/Stack.tsx'

interface ChoiceChipsProps {
  label: string
  value: string
  options: SelectOption<string>[]
  /** Otherwise a press on the selected chip clears the value. */
  isRequired?: boolean
  onChange: (value: string) => void
}

export function ChoiceChips({ label, value, options, isRequired, onChange }: ChoiceChipsProps) {
  return (
    <Row canWrap role="group" aria-label={label} style={styles.chips}>
      {options.map((option) => {
        const isSelected = option.value === value
        return (
          <ChipButton
            key={option.value}
            label={option.label}
            icon={isSelected ? 'check' : undefined}
            isSelected={isSelected}
            onPress={() => onChange(isSelected && !isRequired ? '' : option.value)}
          />
        )
      })}
    </Row>
  )
}

const styles = StyleSheet.create({ chips: { rowGap: 0 } })

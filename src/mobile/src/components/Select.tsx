import { useState } from 'react'
import { FlatList } from 'react-native'
import { FieldButton } from './Field.tsx'
import { Icon } from './Icon.tsx'
import { ListRow, type ListRowProps } from './ListRow.tsx'
import { Sheet } from './Sheet.tsx'

export interface SelectOption<Value> {
  value: Value
  label: string
  description?: string
}

interface SelectProps<Value> {
  label: string
  value: Value
  options: readonly SelectOption<Value>[]
  onChange: (value: Value) => unknown
}

export function OptionSheet<Value>({
  label,
  value,
  options,
  onChange,
  onClose,
}: SelectProps<Value> & { onClose: () => void }) {
  return (
    <Sheet title={label} onClose={onClose} hasPadding={false} isScrollable={false}>
      <FlatList
        data={options}
        keyExtractor={(option) => String(option.value)}
        initialNumToRender={16}
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.value === value}
            title={option.label}
            subtitle={option.description}
            trailing={option.value === value ? <Icon name="check" color="primary" /> : null}
            onPress={() => {
              onClose()
              return onChange(option.value)
            }}
          />
        )}
      />
    </Sheet>
  )
}

function useOptionSheet<Value>(props: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false)
  return {
    triggerProps: {
      value: props.options.find((option) => option.value === props.value)?.label,
      onPress: () => setIsOpen(true),
    },
    sheet: isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />,
  }
}

/** A choice inside a `RowGroup`. */
export function SelectRow<Value>(
  props: SelectProps<Value> & Pick<ListRowProps, 'icon' | 'subtitle' | 'isDisabled'>
) {
  const { triggerProps, sheet } = useOptionSheet(props)
  return (
    <>
      <ListRow
        title={props.label}
        icon={props.icon}
        subtitle={props.subtitle}
        isDisabled={props.isDisabled}
        {...triggerProps}
      />
      {sheet}
    </>
  )
}

/** A choice inside a form. */
export function SelectField<Value>(
  props: SelectProps<Value> & { placeholder?: string; error?: string }
) {
  const { triggerProps, sheet } = useOptionSheet(props)
  return (
    <>
      <FieldButton
        label={props.label}
        placeholder={props.placeholder}
        error={props.error}
        icon="chevron-down"
        {...triggerProps}
      />
      {sheet}
    </>
  )
}

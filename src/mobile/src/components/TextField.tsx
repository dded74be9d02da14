import { detectTextDirection } from '@tadween/domain/text/direction.ts'
import { useState, type Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { TextInput, View, type TextInputProps } from 'react-native'
import { createStylesHook, useColors } from '#src/theme/theme.ts'
import { FONTS, MIN_TARGET_SIZE, RADII, SPACING } from '#src/theme/tokens.ts'
import { IconButton } from './Button.tsx'
import { useDirection } from './DirectionView.tsx'
import { Field, useFieldStyles, type FieldProps } from './Field.tsx'
import { Icon } from './Icon.tsx'
import { Row } from './Stack.tsx'

type InputProps = TextInputProps & { ref?: Ref<TextInput> }

/** An unframed input whose direction follows what is typed. */
function AppTextInput({ style, ...inputProps }: InputProps) {
  const colors = useColors()
  const styles = useStyles()
  const layoutDirection = useDirection()
  const writingDirection = detectTextDirection(inputProps.value ?? '') ?? layoutDirection
  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      {...inputProps}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { writingDirection, textAlign: writingDirection === 'rtl' ? 'right' : 'left' },
        style,
      ]}
    />
  )
}

export function TextField({ label, hint, error, ...inputProps }: FieldProps & InputProps) {
  const styles = useFieldStyles()
  const [isFocused, setIsFocused] = useState(false)
  return (
    <Field label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isFocused && !error && styles.focused,
          Boolean(error) && styles.invalid,
        ]}
      >
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true)
            inputProps.onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            inputProps.onBlur?.(event)
          }}
        />
      </View>
    </Field>
  )
}

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string
  value: string
  onChangeText: (text: string) => void
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <Row style={useStyles().search}>
      <Icon name="search" size={18} color="textMuted" />
      <AppTextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon="x"
          variant="muted"
          label={t('common.clear')}
          onPress={() => onChangeText('')}
        />
      )}
    </Row>
  )
}

const useStyles = createStylesHook((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: SPACING.sm,
    paddingHorizontal: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 116, lineHeight: 25, textAlignVertical: 'top' },
  search: { paddingStart: SPACING.md, borderRadius: RADII.md, backgroundColor: colors.surface },
}))

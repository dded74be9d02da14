import { getTemplate } from '@tadween/domain/templates/catalogue.ts'
import { TEMPLATE_CATEGORIES, type Template } from '@tadween/domain/templates/types.ts'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { Divider } from '#src/components/Card.tsx'
import { SegmentedControl } from '#src/components/SegmentedControl.tsx'
import { Column } from '#src/components/Stack.tsx'
import { EmptyState } from '#src/components/StateViews.tsx'
import { SearchField } from '#src/components/TextField.tsx'
import { SPACING } from '#src/theme/tokens.ts'
import { searchTemplates } from './searchTemplates.ts'
import { TemplateRow } from './TemplateRow.tsx'

interface TemplateListProps {
  currentTemplateId: string
  onOpen: (template: Template) => void
}

/** Opens on the category of the current template. A search covers every category. */
export function TemplateList({ currentTemplateId, onOpen }: TemplateListProps) {
  const { t } = useTranslation()
  const [query, setQuery] = useState('')
  const [category, setCategory] = useState(getTemplate(currentTemplateId).category)
  const isSearching = query.trim() !== ''
  return (
    <>
      <Column gap="sm" style={styles.header}>
        <SearchField label={t('templates.search')} value={query} onChangeText={setQuery} />
        {!isSearching && (
          <SegmentedControl
            role="tab"
            label={t('templates.category')}
            value={category}
            options={TEMPLATE_CATEGORIES.map((value) => ({
              value,
              label: t(`templates.categories.${value}`),
            }))}
            onChange={setCategory}
          />
        )}
      </Column>
      <FlatList
        key={category}
        data={searchTemplates(query).filter(
          (template) => isSearching || template.category === category
        )}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState
            icon="search-x"
            title={t('templates.noResultsTitle')}
            message={t('templates.noResultsMessage')}
            action={{ label: t('templates.showAll'), onPress: () => setQuery('') }}
          />
        }
        renderItem={({ item }) => (
          <TemplateRow
            template={item}
            isCurrent={item.id === currentTemplateId}
            onPress={() => onOpen(item)}
          />
        )}
      />
    </>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { flexGrow: 1, paddingBottom: SPACING.lg },
})

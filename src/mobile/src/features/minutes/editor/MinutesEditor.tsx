import { acceptSuggestion, setConfirmedEmpty } from '@tadween/domain/minutes/edits.ts'
import { getSuggestionCollection } from '@tadween/domain/minutes/items.ts'
import { listReviewEntries } from '@tadween/domain/minutes/review.ts'
import { listWarnings } from '@tadween/domain/minutes/warnings.ts'
import { useMemo, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { useApp } from '#src/app/AppContext.ts'
import { Screen } from '#src/components/Screen.tsx'
import { WarningStrip } from '#src/components/WarningStrip.tsx'
import { useTranscript } from '#src/features/recordings/queries.ts'
import type { LocalRecording } from '#src/features/recordings/repository.ts'
import { SPACING } from '#src/theme/tokens.ts'
import { MinutesDocument, type MinutesDocumentHandle } from '../document/MinutesDocument.tsx'
import type { DocumentActions } from '../document/types.ts'
import type { MinutesView } from '../useMinutesView.ts'
import { EditorFooter } from './EditorFooter.tsx'
import { EditorHeader } from './EditorHeader.tsx'
import { EditorMenu } from './EditorMenu.tsx'
import { ReviewSheet } from './ReviewSheet.tsx'
import { createEmptyTarget, TargetSheet, type EditTarget } from './TargetSheet.tsx'
import { useMinutesEditor } from './useMinutesEditor.ts'

interface MinutesEditorProps {
  recording: LocalRecording
  view: MinutesView
  target: EditTarget | null
  onChangeTarget: (target: EditTarget | null) => void
}

export function MinutesEditor({ recording, view, target, onChangeTarget }: MinutesEditorProps) {
  const { t } = useTranslation()
  const { template, minutes } = view
  const isDraft = minutes.approvalStatus === 'draft'
  const hasSaveFailed = useStore(useApp().minutesAutosave.store, (state) => state.failure !== null)
  const { applyEdit, deleteWithUndo } = useMinutesEditor(minutes.id)
  const documentRef = useRef<MinutesDocumentHandle>(null)
  const [isReviewing, setIsReviewing] = useState(false)
  // Keeps the transcript loaded, so that a sheet opens with its quote already in place.
  useTranscript(recording.id)

  const points = useMemo(
    () =>
      isDraft ? [...listReviewEntries(template, minutes), ...listWarnings(template, minutes)] : [],
    [template, minutes, isDraft]
  )
  const actions = useMemo(
    (): DocumentActions => ({
      openItem: (section, item) =>
        onChangeTarget(item ? { section, item } : createEmptyTarget(section)),
      openFields: (group, focusedKey) => onChangeTarget({ group, focusedKey }),
      setConfirmedEmpty: ({ id }, isEmpty) =>
        applyEdit((stored) => setConfirmedEmpty(stored, id, isEmpty)),
      acceptSuggestion(section, suggestion) {
        if ('columns' in section) onChangeTarget(createEmptyTarget(section, suggestion))
        else applyEdit((stored) => acceptSuggestion(stored, section.id, suggestion))
      },
      dismissSuggestion: ({ id }, suggestion) =>
        deleteWithUndo(getSuggestionCollection(id), suggestion, t('minutes.suggestionDismissed')),
    }),
    [applyEdit, deleteWithUndo, onChangeTarget, t]
  )

  const targetSheet = <TargetSheet view={view} target={target} onChangeTarget={onChangeTarget} />
  const draftSubtitle = t(hasSaveFailed ? 'minutes.saveFailed' : 'minutes.saved')
  return (
    <Screen
      title={t('minutes.title')}
      subtitle={isDraft ? draftSubtitle : t('minutes.locked')}
      actions={
        <EditorMenu
          recording={recording}
          view={view}
          onSelectSection={(sectionId) => documentRef.current?.scrollToSection(sectionId)}
        />
      }
      footer={<EditorFooter view={view} reviewPointCount={points.length} />}
    >
      {points.length > 0 && (
        <WarningStrip
          label={t('minutes.review.count', { count: points.length })}
          onPress={() => setIsReviewing(true)}
          style={styles.strip}
        />
      )}
      <MinutesDocument
        ref={documentRef}
        view={view}
        actions={isDraft ? actions : undefined}
        isCovered={target !== null}
        Header={EditorHeader}
      />
      {isReviewing ? (
        <ReviewSheet
          view={view}
          points={points}
          onOpenTarget={onChangeTarget}
          onClose={() => setIsReviewing(false)}
        >
          {targetSheet}
        </ReviewSheet>
      ) : (
        targetSheet
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: SPACING.lg, marginBottom: SPACING.xs },
})

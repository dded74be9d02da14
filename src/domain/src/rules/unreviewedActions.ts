import type { LocalizedText } from '../language.ts'
import type { Action, Minutes } from '../minutes/schema.ts'
import { getTemplate } from '../templates/catalogue.ts'
import type { Template } from '../templates/types.ts'

const UNREVIEWED_TEXT: LocalizedText = {
  ar: 'مهمة بانتظار مراجعتها في المحضر',
  en: 'Task awaiting review in the minutes',
}

export function restrictsPersonalDetails({ withholdsNames, excludedCues }: Template): boolean {
  return Boolean(withholdsNames || excludedCues)
}

/**
 * Returns `actions` for use in records that have no review flag, such as tasks and their
 * notifications. Under a restricting template, a text with `needsReview` may hold a personal detail,
 * so it is replaced until the action is confirmed or `minutes` is approved.
 */
export function maskUnreviewedActions(minutes: Minutes, actions = minutes.actions): Action[] {
  const isRestricted =
    minutes.approvalStatus === 'draft' && restrictsPersonalDetails(getTemplate(minutes.templateId))
  return actions.map((action) =>
    isRestricted && action.needsReview
      ? { ...action, text: UNREVIEWED_TEXT[minutes.language] }
      : action
  )
}

import { z } from 'zod'

/** Reasons for which a job fails. `POST /jobs` also refuses audio with the first three. */
export const FAILURE_CODES = [
  'audio_unreadable',
  'audio_empty',
  'audio_too_long',
  'no_speech',
  'model_unavailable',
  'recognition_failed',
  'language_model_unavailable',
  'analysis_failed',
  'translation_unavailable',
  'cancelled',
  'internal_error',
] as const

export const REQUEST_ERROR_CODES = [
  'invalid_request',
  'unauthorized',
  'sign_in_required',
  'account_deleted',
  'invalid_code',
  'mail_unavailable',
  'not_found',
  'allowance_exceeded',
  'upload_gap',
  'upload_incomplete',
  'checksum_mismatch',
  'job_finished',
  'job_unfinished',
  'recording_deleted',
  'recording_not_charged',
  'unknown_template',
  'audio_too_large',
  'body_too_large',
  'storage_quota_exceeded',
  'free_job_limit',
  'rate_limited',
  'invalid_receipt',
  'receipt_in_use',
  'store_unavailable',
  'server_storage_full',
  'service_unavailable',
] as const

export type FailureCode = (typeof FAILURE_CODES)[number]
export type ErrorCode = FailureCode | (typeof REQUEST_ERROR_CODES)[number]

/** `code` is a string so that a client accepts the codes of a newer server. */
export const errorDetailSchema = z.object({ code: z.string(), message: z.string() })
export const errorResponseSchema = z.object({ error: errorDetailSchema })

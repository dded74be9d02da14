import { MAX_LOGO_FILE_BYTES, MAX_LOGO_SIDE_PX } from '@tadween/domain/limits.ts'
import type { Logo } from '@tadween/domain/records/branding.ts'
import type { AppCore } from '#src/app/core.ts'
import { isStorageFull, UserFacingError } from '#src/i18n/describeError.ts'

/** Lets the user pick an image. Resolves it scaled down, or null when the user cancels. */
export async function importLogo({
  platform,
  i18n,
}: Pick<AppCore, 'platform' | 'i18n'>): Promise<Logo | null> {
  const { picker, files, documents } = platform
  const pickedFile = await picker.pickFile('image')
  if (!pickedFile) return null
  try {
    if (((await files.getByteCount(pickedFile.path)) ?? 0) > MAX_LOGO_FILE_BYTES) {
      throw new UserFacingError(
        i18n.t('branding.logoTooLarge', { megabytes: MAX_LOGO_FILE_BYTES / 1024 ** 2 })
      )
    }
    // Any other format may be transparent, which only PNG preserves.
    const [firstByte, secondByte] = await files.readBytes(pickedFile.path, 0, 2)
    const mediaType = firstByte === 0xff && secondByte === 0xd8 ? 'image/jpeg' : 'image/png'
    return await documents
      .resizeImage(pickedFile.path, mediaType, MAX_LOGO_SIDE_PX)
      .catch((error: unknown) => {
        throw isStorageFull(error) ? error : new UserFacingError(i18n.t('branding.notAnImage'))
      })
  } finally {
    await files.remove(pickedFile.path)
  }
}

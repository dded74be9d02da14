import { createApiClient } from '#src/api/client.ts'
import type { AppCore } from '#src/app/core.ts'
import type { Scope } from '#src/db/database.ts'
import { createSignedOutError } from '#src/features/auth/session.ts'

type Operation<Result> = (scope: Scope) => PromiseLike<Result>

export type SyncContext = ReturnType<typeof createSyncContext>

/** Requests and queries for the account that is signed in now. They reject once it has signed out. */
export function createSyncContext({ database, platform, session, settings }: AppCore) {
  const accountId = session.store.getState().account?.id
  if (!accountId) throw createSignedOutError(accountId)

  function guardOwner<Result>(operation: Operation<Result>): Operation<Result> {
    return (scope) => {
      if (scope.ownerId !== accountId) throw createSignedOutError(accountId)
      return operation(scope)
    }
  }

  return {
    api: createApiClient(session.createAccountTransport(accountId)),
    files: platform.files,
    settings,
    database: {
      read: <Result>(operation: Operation<Result>) => database.read(guardOwner(operation)),
      write: <Result>(operation: Operation<Result>) => database.write(guardOwner(operation)),
    },
  }
}

/** For a request that carries up to a few megabytes. */
export const TRANSFER_TIMEOUT_MS = 180_000

export type ProgressListener = (fraction: number) => void

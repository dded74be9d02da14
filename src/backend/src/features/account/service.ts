import { randomUUID } from 'node:crypto'
import type { Account } from '@tadween/domain/api/auth.ts'
import { uuidSchema } from '@tadween/domain/primitives.ts'
import { eq } from 'drizzle-orm'
import type { QueryExecutor, Transaction } from '#src/db/database.ts'
import { ApiError } from '#src/http/ApiError.ts'
import { lockOwner } from '#src/http/caller.ts'
import { accounts } from './tables.ts'

export async function checkAccountExists(
  executor: QueryExecutor,
  accountId: string
): Promise<boolean> {
  if (!uuidSchema.safeParse(accountId).success) return false
  return (await executor.$count(accounts, eq(accounts.id, accountId))) > 0
}

export async function assertAccountExists(
  executor: QueryExecutor,
  accountId: string
): Promise<void> {
  if (await checkAccountExists(executor, accountId)) return
  throw new ApiError(401, 'account_deleted', `Account ${accountId} has been deleted`)
}

/** Takes the owner lock, and refuses a request that waited behind the account's deletion. */
export async function lockAccount(transaction: Transaction, accountId: string): Promise<void> {
  await lockOwner(transaction, accountId)
  await assertAccountExists(transaction, accountId)
}

/** The transaction must hold the row lock on the address's sign-in code. */
export async function findOrCreateAccount(
  transaction: Transaction,
  email: string,
  now: Date
): Promise<Account> {
  const [existing] = await transaction.select().from(accounts).where(eq(accounts.email, email))
  const account = { id: existing?.id ?? randomUUID(), email }
  if (!existing) await transaction.insert(accounts).values({ ...account, createdAt: now })
  return account
}

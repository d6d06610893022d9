import { UNWATCHED, watchRead } from './reading'

import type { HealthReader } from './health-reader'
import type { Reading, Watch } from './reading'
import type { Span } from '@/core/types'

/** What the attempts at one request have learnt so far. */
interface Progress {
  replies: Map<string, unknown>
  unreadable: Span[]
}

export interface Attempt {
  /** One call to the reader, unless an earlier attempt has the reply under this name. */
  once: <Reply>(name: string, send: (reading: Reading) => Promise<Reply>) => Promise<Reply>
  unreadable: readonly Span[]
}

/** Enough for what the screens can show at once. */
export const UNFINISHED_READS_KEPT = 4

const unfinishedByReader = new WeakMap<HealthReader, Map<string, Progress>>()

function noProgress(): Progress {
  return { replies: new Map(), unreadable: [] }
}

/** By default it has no timeout and starts from nothing. */
export function newAttempt(watch: Watch = UNWATCHED, { replies, unreadable }: Progress = noProgress()): Attempt {
  const reading: Reading = { ...watch, noteUnreadable: span => void unreadable.push(span) }
  return {
    unreadable,
    async once<Reply>(name: string, send: (reading: Reading) => Promise<Reply>) {
      if (!replies.has(name))
        replies.set(name, await watch.call(() => send(reading)))
      return replies.get(name) as Reply
    },
  }
}

/** Runs `read` under the timeout. If it does not finish, the next attempt at `request` starts from its replies. */
export async function attemptRead<Result>(reader: HealthReader, request: string, read: (attempt: Attempt) => Promise<Result>, signal?: AbortSignal): Promise<Result> {
  const unfinished = unfinishedByReader.get(reader) ?? new Map<string, Progress>()
  const progress = unfinished.get(request) ?? noProgress()
  unfinished.delete(request)
  unfinishedByReader.set(reader, unfinished)
  try {
    return await watchRead(watch => read(newAttempt(watch, progress)), signal)
  }
  catch (error) {
    unfinished.set(request, progress)
    Array.from(unfinished.keys()).slice(0, -UNFINISHED_READS_KEPT).forEach(oldest => unfinished.delete(oldest))
    throw error
  }
}

export function forgetAttempts(reader: HealthReader): void {
  unfinishedByReader.delete(reader)
}

/** A handler that shows a developer why `call` failed. A release build logs nothing. */
export function logFailure(call: string): (error: unknown) => void {
  return (error) => {
    if (process.env.NODE_ENV === 'development') {
      const { code = 'no code', message = error } = (error ?? {}) as { code?: string, message?: unknown }
      // A store's message can quote the figure or the time that it rejects.
      console.warn(`[Workout Recap] ${call} failed (${code}): ${String(message).replace(/\d+/g, '#')}`)
    }
  }
}

/** The same reply, for a caller that handles its failure. */
export function withFailureLog<Reply>(call: string, reply: Promise<Reply>): Promise<Reply> {
  reply.catch(logFailure(call))
  return reply
}

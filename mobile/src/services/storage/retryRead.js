const PAUSES_MS = [50, 200];

/** A busy database or keychain can fail one read and answer the next. Rejects as the last try did. */
export async function retryRead(read) {
  for (const pauseMs of PAUSES_MS) {
    try {
      return await read();
    } catch {
      await new Promise(resolve => setTimeout(resolve, pauseMs));
    }
  }
  return read();
}

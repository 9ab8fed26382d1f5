// A test can reload sooner than any person, before the app has stored what was just typed.
const QUIET_MS = 30;

/** Counts the encryptions and IndexedDB transactions of every page that a browser context opens. */
export const watchStorage = context =>
  context.addInitScript(() => {
    const work = (window.storageWork = { begun: 0, ended: 0 });
    const { transaction } = IDBDatabase.prototype;
    IDBDatabase.prototype.transaction = function (...options) {
      const begun = transaction.apply(this, options);
      work.begun += 1;
      for (const end of ['complete', 'abort']) begun.addEventListener(end, () => (work.ended += 1));
      return begun;
    };
    if (!window.isSecureContext) return;
    const { encrypt } = SubtleCrypto.prototype;
    SubtleCrypto.prototype.encrypt = function (...options) {
      work.begun += 1;
      return encrypt.apply(this, options).finally(() => (work.ended += 1));
    };
  });

export const storageAtRest = page =>
  page.evaluate(async quietMs => {
    const work = window.storageWork;
    for (let begun; work && (begun !== work.begun || begun !== work.ended);) {
      begun = work.begun;
      await new Promise(resolve => setTimeout(resolve, quietMs));
    }
  }, QUIET_MS);

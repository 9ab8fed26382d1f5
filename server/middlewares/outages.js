// Failures of the disk or the database. The same request can succeed later.

const OUTAGES = {
  storage_full:
    /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_(WRITE|SHMSIZE)|ER_(DISK|RECORD_FILE)_FULL)$/,
  unavailable:
    /^(SQLITE_BUSY.*|PROTOCOL_.*|ER_LOCK_(DEADLOCK|WAIT_TIMEOUT)|ER_(SERVER_SHUTDOWN|CONNECTION_KILLED|QUERY_INTERRUPTED|CON_COUNT_ERROR))$/,
};

/** The error code that tells a caller of it, if the error is one. mysql2 marks a lost link `fatal`. */
export const outageBehind = error =>
  error.fatal ? 'unavailable' : Object.keys(OUTAGES).find(code => OUTAGES[code].test(error.code));

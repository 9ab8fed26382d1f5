// Turns what the system and the drivers report into what the operator has to do.
import { SetupError } from '../config/settings.js';
import { outageBehind } from '../middlewares/outages.js';

function aboutListening({ code, address, port, hostname }) {
  if (code === 'EADDRINUSE') {
    return `Port ${port} on ${address} is taken. Stop what uses it, or set PORT to another.`;
  }
  if (code === 'EACCES') return `This user may not listen on port ${port}. Set PORT above 1023.`;
  return `${address ?? hostname} is not an address of this machine. Set HOST to one, such as 127.0.0.1.`;
}

function adviceOn(error) {
  const cause = error.original ?? error.cause?.original ?? error;
  const code = String(cause.code);
  if (outageBehind(cause) === 'storage_full') return 'The disk is full. Make room, and try again.';
  if (/^SQLITE_(NOTADB|CORRUPT)/.test(code)) {
    return 'The database in DATA_DIR is damaged. Restore a backup into a new DATA_DIR.';
  }
  if (/^SQLITE_(CANTOPEN|READONLY|BUSY)/.test(code)) {
    return `Cannot use the database (${cause.message}). Check that this user owns the files in DATA_DIR, and that no other program has them open.`;
  }
  if (cause.fatal || cause.sqlState) {
    // Other messages of the database may quote a row.
    const mayQuote = /^ER_(DUP_ENTRY|PARSE_ERROR|TRUNCATED)/.test(code);
    return `Cannot use the database (${(!mayQuote && cause.message) || code}). Check that it is running, and DATABASE_URL and that user's rights.`;
  }
  if (['listen', 'getaddrinfo'].includes(cause.syscall)) return aboutListening(cause);
  if (cause.syscall) return `${cause.message}. Check the path, and this user's rights to it.`;
  return null;
}

/** Null for a fault of our own, which is better shown with its stack. */
export const explain = error => (error instanceof SetupError ? error.message : adviceOn(error));

import winston from 'winston';

export const logger = winston.createLogger({
  format: winston.format.combine(winston.format.timestamp(), winston.format.json()),
  transports: [new winston.transports.Console({ stderrLevels: ['error', 'warn', 'info'] })],
});

/** Logs where an error arose but not its message, in which drivers quote patients' data. */
export function logFailure(during, error) {
  logger.error(during, {
    error: error.name,
    code: error.original?.code ?? error.code,
    at: error.stack
      ?.split('\n')
      .filter(line => /^ +at .*:\d+:\d+\)?$/.test(line))
      .slice(0, 8)
      .map(line => line.trim()),
  });
}

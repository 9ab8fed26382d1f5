// Jest loads every module afresh for each test file, which for these takes longer than most tests.
// They hold no state of ours, so a worker loads each once. They are the real ones, not mocks.
// Express, Socket.IO and node-cron stay out: their `instanceof` checks fail across the sandbox.
import { jest } from '@jest/globals';

const LIBRARIES = [
  'axios',
  'compression',
  'fast-check',
  'jsonwebtoken',
  'libphonenumber-js/min',
  'luxon',
  'multer',
  'mysql2',
  'mysql2/promise',
  'nodemailer',
  'pinyin-pro',
  'playwright-core',
  'sequelize',
  'sharp',
  'socket.io-client',
  'tar',
  'umzug',
  'winston',
  'zod',
];

for (const name of LIBRARIES) {
  jest.unstable_mockModule(name, () => globalThis.importOutsideSandbox(name));
}

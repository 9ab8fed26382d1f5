// Makes sure of one thing that tests need: `node scripts/ensure.js sqlite|webApp|chromium`.
import { ensureChromium } from './chromium.js';
import { ensureSqlite } from './packages.js';
import { ensureWebApp } from './webApp.js';

const STEPS = { sqlite: ensureSqlite, webApp: ensureWebApp, chromium: ensureChromium };

STEPS[process.argv[2]]();

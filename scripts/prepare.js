// Makes a clone ready to run, with nothing but Node installed.
import { ensurePackages } from './packages.js';
import { ensureWebApp } from './webApp.js';

ensurePackages();
ensureWebApp();

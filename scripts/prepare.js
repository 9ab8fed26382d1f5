// Makes a clone ready to run, with nothing but Node installed. npm also runs this before it
// packs, and when it installs from a git URL, so that the package holds the browser app.
import { ensurePackages } from './packages.js';
import { ensureWebApp } from './webApp.js';

ensurePackages();
ensureWebApp();

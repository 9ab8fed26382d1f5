// Makes a clone ready to run, with nothing but Node installed. npm also runs this before it
// packs, and when it installs from a git URL, so that the package holds the browser app.
import { ensurePackages, ensureSqlite } from './packages.js';
import { ensureWebApp } from './webApp.js';

// npm's own preparation of a git package is global too, and links to a folder that it then deletes.
if (process.env.npm_config_global === 'true' && process.env._PACOTE_NO_PREPARE_) {
  console.error(
    'npm cannot install this from git with --global. Leave that out, or run `npm pack <git URL>` and install the tarball.',
  );
  process.exit(1);
}

ensurePackages();
ensureSqlite();
ensureWebApp();

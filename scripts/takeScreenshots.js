// Retakes the docs' pictures from the demo.
import path from 'node:path';
import sharp from 'sharp';
import { lookAtDemo } from '../e2e/support/look.js';
import { ROOT } from './commands.js';

const PHONE = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 1.5 };

async function openMargaret(phone, section) {
  await phone.open('patients');
  await phone.fill(/^Name, pinyin/, 'Margaret');
  await phone.tap(/Margaret Hale/);
  await phone.tap(section);
}

const SCENES = {
  'en-GB': {
    inbox: phone => phone.open('consultations'),
    thread: phone => phone.tap(/Margaret Hale/),
    worklist: phone => phone.open('follow-ups'),
    async review(phone) {
      await phone.tap(/Arthur Bennett/);
      await phone.tap('Open the form');
      await phone.control('Mark reviewed').waitFor();
    },
    filed: phone => openMargaret(phone, 'Condition Timeline'),
    async compose(phone) {
      await phone.open('broadcasts/new');
      await phone.tap('High risk');
      await phone.fill(
        'Notice',
        'Dear {name}, please bring all your medicines to your next visit.',
      );
      await phone.tap('Send');
      await phone.sees(/^Send to \d+ patients/);
    },
    async notice(phone) {
      await phone.open('broadcasts');
      await phone.tap(/The clinic is closed/);
    },
  },
  'zh-CN': { broadcasts: phone => phone.open('broadcasts') },
};

await lookAtDemo(async ({ signIn }) => {
  for (const [locale, scenes] of Object.entries(SCENES)) {
    const phone = await signIn({ ...PHONE, locale });
    for (const [name, reach] of Object.entries(scenes)) {
      await reach(phone);
      await sharp(await phone.shoot())
        .png({ palette: true })
        .toFile(path.join(ROOT, 'docs/screenshots', `${name}.png`));
    }
  }
});

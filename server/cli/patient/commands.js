// `afib-doctor patient`: plays a linked patient, through the companion API alone.
import { explainFailure } from './failures.js';

/** An action that loads its file when it runs, and calls it with (options, …arguments). */
const run =
  (file, name) =>
  async (...args) => {
    const command = args.at(-1);
    try {
      await (await import(file))[name](command.optsWithGlobals(), ...command.processedArgs);
    } catch (error) {
      throw explainFailure(error);
    }
  };

const COMMANDS = {
  'link <invite-code> <birth-date>': {
    about: 'link to a patient’s file',
    options: { '--server <url>': 'the server’s address (default: from HOST and PORT)' },
    action: run('./profiles.js', 'link'),
  },
  'write [text...]': {
    about: 'write to the studio',
    options: { '--image <file>': 'attach a picture' },
    action: run('./messages.js', 'write'),
  },
  messages: {
    about: 'show the thread, oldest first, and report it as read',
    action: run('./messages.js', 'showMessages'),
  },
  forms: { about: 'list the forms to answer', action: run('./forms.js', 'showForms') },
  'answer [form]': {
    about: 'answer a form, by its number in the list or its id; one line per question',
    action: run('./forms.js', 'answerForm'),
  },
  reading: {
    about: 'upload blood pressure, blood oxygen or both',
    options: {
      '--bp <systolic/diastolic>': 'such as 128/82',
      '--spo2 <percent>': 'such as 97',
      '--pulse <per-minute>': 'such as 72',
    },
    action: run('./readings.js', 'uploadReadings'),
  },
  notices: {
    about: 'show notices and report them as read',
    options: { '--confirm': 'also confirm those that ask for it' },
    action: run('./notices.js', 'showNotices'),
  },
  listen: {
    about: 'show notices, replies and forms as they arrive',
    action: run('./listen.js', 'listen'),
  },
};

export function addPatientCommands(program) {
  const patient = program
    .command('patient')
    .description('play a linked patient from the terminal')
    .option('--profile <name>', 'which of several linked patients to play', 'default')
    .configureHelp({ showGlobalOptions: true });

  for (const [usage, { about, options = {}, action }] of Object.entries(COMMANDS)) {
    const command = patient.command(usage).description(about).action(action);
    Object.entries(options).forEach(option => command.option(...option));
  }
}

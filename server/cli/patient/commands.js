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

export function addPatientCommands(program) {
  const patient = program
    .command('patient')
    .description('play a linked patient from the terminal')
    .option('--profile <name>', 'which of several linked patients to play', 'default')
    .configureHelp({ showGlobalOptions: true });

  patient
    .command('link <invite-code> <birth-date>')
    .description('link to a patient’s file')
    .option('--server <url>', 'the server’s address (default: from HOST and PORT)')
    .action(run('./profiles.js', 'link'));
  patient
    .command('write [text...]')
    .description('write to the studio')
    .option('--image <file>', 'attach a picture')
    .action(run('./messages.js', 'write'));
  patient
    .command('messages')
    .description('show the thread, oldest first')
    .action(run('./messages.js', 'showMessages'));
  patient
    .command('forms')
    .description('list the forms to answer')
    .action(run('./forms.js', 'showForms'));
  patient
    .command('answer [form]')
    .description('answer a form, by its number in the list or its id; one line per question')
    .action(run('./forms.js', 'answerForm'));
  patient
    .command('reading')
    .description('upload blood pressure, blood oxygen or both')
    .option('--bp <systolic/diastolic>', 'such as 128/82')
    .option('--spo2 <percent>', 'such as 97')
    .option('--pulse <per-minute>', 'such as 72')
    .action(run('./readings.js', 'uploadReadings'));
  patient
    .command('notices')
    .description('show notices and report them as read')
    .action(run('./notices.js', 'showNotices'));
  patient
    .command('listen')
    .description('show notices, replies and forms as they arrive')
    .action(run('./listen.js', 'listen'));
}

// Decodes one HEIC photo off the main thread, which it would block for seconds.
import { parentPort, workerData } from 'node:worker_threads';
import decodeHeic from 'heic-decode';

const { width, height, data } = await decodeHeic({ buffer: workerData });
parentPort.postMessage({ width, height, data }, [data.buffer]);

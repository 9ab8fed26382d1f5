import { parseServerAddress } from '../serverAddress.js';

test.each([
  ['af.hospital.org', 'https://af.hospital.org'],
  [' HTTPS://AF.hospital.org/care/app/sign-in ', 'https://af.hospital.org/care'],
  ['af. hospital. org', 'https://af.hospital.org'],
  ['１０。０。０。５：８４４３', 'https://10.0.0.5:8443'],
  ['https://afserver', 'https://afserver'],
  ['afserver:8443', 'https://afserver:8443'],
  ['localhost', 'https://localhost'],
  ['http://[::1]:3000/', 'http://[::1]:3000'],
])('%j is the address %s', (typed, address) => expect(parseServerAddress(typed)).toBe(address));

test.each([
  'not a url',
  'https://not a url',
  'ask the admin.org',
  'hospital',
  '...',
  'af..org',
  '-',
  'af.hospital.org:99999',
  'lin@hospital.org',
  'ftp://hospital.org',
  '',
])('%j is no address', typed => expect(parseServerAddress(typed)).toBeNull());

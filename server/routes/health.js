import { checkHealth } from '../services/health.js';
import { get } from './core/route.js';

export default [
  get('/health', {
    summary: 'Answers 200 once the server is ready',
    access: 'public',
    handle: checkHealth,
  }),
];

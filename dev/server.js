import { serve } from '../server/serve.js';
import { verifyDevReceipt } from './devReceipt.js';

await serve(() => verifyDevReceipt);

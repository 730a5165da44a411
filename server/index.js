import { createStoreVerifier } from './receipts/storeVerifier.js';
import { serve } from './serve.js';

await serve(createStoreVerifier);

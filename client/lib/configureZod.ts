import { z } from 'zod';

// Runs before any schema is made. Otherwise zod tries `eval`, which the content policy forbids.
z.config({ jitless: true });

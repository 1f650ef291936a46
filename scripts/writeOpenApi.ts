import { writeFileSync } from 'node:fs';

import { buildOpenApi, OPEN_API_FILE } from './openApi/document';

writeFileSync(OPEN_API_FILE, `${JSON.stringify(buildOpenApi(), null, 2)}\n`);
console.log(`Wrote ${OPEN_API_FILE}`);

// Stands in for the native modules, and for nothing else. Each file in ./native fakes one, and is named for it.
import '@shopify/flash-list/jestSetup';

import { readdirSync } from 'node:fs';
import { join } from 'node:path';

for (const file of readdirSync(join(__dirname, 'native'))) require(`./native/${file}`);

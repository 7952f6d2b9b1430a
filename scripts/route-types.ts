// Writes the routes' types, which otherwise only a running dev server does, so that links are type-checked.

import { runExpo } from './support/run-tools';

runExpo(['customize', 'tsconfig.json']);

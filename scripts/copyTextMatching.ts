/** Copies the server's text matching to the app, so that both give the same results. */
import { copyFileSync } from 'node:fs';

copyFileSync('server/src/lib/textMatching.ts', 'src/utils/textMatching.generated.ts');

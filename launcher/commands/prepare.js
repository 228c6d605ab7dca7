import { env } from 'node:process';

// npm runs `prepare` after every install in a checkout, where a build would only cost time. But it
// is also the one script that builds a clone of a git URL, where npm sets this variable.
if (env._PACOTE_NO_PREPARE_) await import('./build.js');

// npm runs `prepare` after every install in a checkout, where a build would only cost time. But
// it is also the one script that npm runs before packing a clone that it made of a git URL.
if (process.env._PACOTE_NO_PREPARE_) await import('./build.js');

require('fast-check').configureGlobal({ seed: 8940 });

// Every store and request of a connection listens to its one abort signal.
require('node:events').setMaxListeners(100);

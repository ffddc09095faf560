require('fast-check').configureGlobal({ seed: 8940 });

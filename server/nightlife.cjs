#!/usr/bin/env node
// Photos are processed on Node's thread pool, whose size is fixed before any ES module runs.
process.env.UV_THREADPOOL_SIZE ??= '8';
import('./dist/main.js');

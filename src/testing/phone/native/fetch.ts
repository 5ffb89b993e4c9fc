// A phone's fetch is a native module. Node's own stands in for it, and so reaches the real test servers.
globalThis.fetch = require('node:vm').runInThisContext('fetch');
globalThis.AbortController = require('node:vm').runInThisContext('AbortController');

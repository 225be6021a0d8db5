// Runs calls on the npm `webdav` client, which is an ES module: node webdavClient.mjs URL OPTIONS CALLS
import { createClient } from 'webdav';

const [url, options, calls] = process.argv.slice(2);
const client = createClient(url, JSON.parse(options));
const results = [];
for (const [method, ...args] of JSON.parse(calls)) results.push(await client[method](...args));
console.log(JSON.stringify(results));

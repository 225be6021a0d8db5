// Preloaded with `node --require`, this reports the process's peak memory as it exits.
const fs = require('node:fs');

process.on('exit', () => {
  fs.writeSync(2, `peak ${Math.round(process.resourceUsage().maxRSS / 1024)} MB\n`);
});

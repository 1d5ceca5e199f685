const { readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const target = path.join(__dirname, '../src/services/api/generated/schemas.ts');

/**
 * zod's uuid() requires the RFC 9562 version bits, whereas PostgreSQL's uuid type, like zod's guid(),
 * accepts any 128 bits. The desktop program may store such IDs, and orval has no option for it.
 */
function replaceUuidWithGuid() {
  const source = readFileSync(target, 'utf8');
  writeFileSync(target, source.replaceAll('zod.uuid()', 'zod.guid()'));
}

module.exports = {
  dayward: {
    input: '../server/openapi.yaml',
    output: {
      client: 'zod',
      target,
      override: { zod: { dateTimeOptions: { offset: true } } },
    },
    hooks: { afterAllFilesWrite: replaceUuidWithGuid },
  },
};

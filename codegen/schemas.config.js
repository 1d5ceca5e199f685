module.exports = {
  dayward: {
    input: '../server/openapi.yaml',
    output: {
      client: 'zod',
      target: '../src/services/api/generated/schemas.ts',
      override: { zod: { dateTimeOptions: { offset: true } } },
    },
  },
};

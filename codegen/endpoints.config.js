/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: '../server/openapi.yaml',
  apiFile: '../src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: '../src/services/api/generated/endpoints.ts',
  exportName: 'generatedApi',
  hooks: { queries: true, lazyQueries: true, mutations: true },
  tag: true,
  encodePathParams: true,
};

/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/openapi.json',
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'api',
  hooks: true,
  tag: true,
  // `baseApi.ts` sets the headers.
  endpointOverrides: [
    { pattern: /./, parameterFilter: (_name, parameter) => parameter.in !== 'header' },
  ],
};

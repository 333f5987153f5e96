// Writes server/openapi.json, then the API types, endpoints and hooks that it describes.
import {execFileSync} from 'node:child_process';
import {readFile, writeFile} from 'node:fs/promises';

import {generateEndpoints} from '@rtk-query/codegen-openapi';
import generateSchemaTypes, {astToString} from 'openapi-typescript';
import prettier from 'prettier';
import typescript from 'typescript';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_DIRECTORY = 'src/services/api/generated';
const FILE_HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate:api\`. Do not edit.\n`;

async function writeGeneratedFile(fileName, source) {
  const filepath = `${OUTPUT_DIRECTORY}/${fileName}`;
  const options = await prettier.resolveConfig(filepath);
  await writeFile(filepath, await prettier.format(FILE_HEADER + source, {...options, filepath}));
}

function isPagedOperation(operation) {
  return operation.parameters?.some(parameter => parameter.name === 'cursor') ?? false;
}

async function generateUnpagedEndpoints() {
  // The generator can emit only TypeScript.
  const source = await generateEndpoints({
    schemaFile: OPENAPI_PATH,
    apiFile: '../baseApi',
    apiImport: 'baseApi',
    hooks: true,
    tag: true,
    encodePathParams: true,
    filterEndpoints: (name, {operation}) => !isPagedOperation(operation),
  });
  const compilerOptions = {target: 'esnext', module: 'esnext'};
  return typescript.transpileModule(source, {compilerOptions}).outputText;
}

// The RTK Query generator emits no infinite queries.
function generatePagedEndpoints(openApiDocument) {
  const operations = Object.entries(openApiDocument.paths)
    .map(([path, pathItem]) => ({path, ...pathItem.get}))
    .filter(isPagedOperation);
  const tagTypes = [...new Set(operations.flatMap(operation => operation.tags))];
  const definitions = operations.map(
    ({operationId, path, tags}) =>
      `${operationId}: build.infiniteQuery(definePagedEndpoint('${path}', ${JSON.stringify(tags)}))`,
  );
  const hookNames = operations.map(
    ({operationId}) => `use${operationId[0].toUpperCase()}${operationId.slice(1)}InfiniteQuery`,
  );

  return `import {baseApi} from '../baseApi';
    import {definePagedEndpoint} from '../paging';

    export const {${hookNames}} = baseApi
      .enhanceEndpoints({addTagTypes: ${JSON.stringify(tagTypes)}})
      .injectEndpoints({endpoints: build => ({${definitions}})});`;
}

execFileSync('.venv/bin/python', ['-m', 'dev.write_openapi'], {cwd: 'server', stdio: 'inherit'});
const openApiDocument = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));

await writeGeneratedFile('endpoints.js', await generateUnpagedEndpoints());
await writeGeneratedFile('pagedEndpoints.js', generatePagedEndpoints(openApiDocument));
await writeGeneratedFile(
  'schema.d.ts',
  astToString(
    await generateSchemaTypes(openApiDocument, {rootTypes: true, rootTypesNoSchemaPrefix: true}),
  ),
);

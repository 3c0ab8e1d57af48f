/** Generates the app's endpoints, types and input limits from server/openapi.json. */
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { readFile, writeFile } from 'node:fs/promises';

const SCHEMA_FILE = 'server/openapi.json';
const HEADER = `// Generated from ${SCHEMA_FILE} by \`npm run generate:api\`.\n`;

async function generateClient(): Promise<void> {
  const outputFile = 'src/api/generated.ts';
  await generateEndpoints({
    schemaFile: SCHEMA_FILE,
    apiFile: './src/api/baseApi.ts',
    apiImport: 'baseApi',
    outputFile,
    exportName: 'api',
    encodePathParams: true,
    useUnknown: true,
    // A mutation refetches the queries that share its router's tag.
    tag: true,
  });
  await writeFile(outputFile, HEADER + (await readFile(outputFile, 'utf8')));
}

async function generateLimits(): Promise<void> {
  const schema: { 'x-limits': Record<string, number> } = JSON.parse(
    await readFile(SCHEMA_FILE, 'utf8'),
  );
  const lines = Object.entries(schema['x-limits']).map(([name, value]) => `  ${name}: ${value},\n`);
  await writeFile(
    'src/domain/limits.generated.ts',
    `${HEADER}export const limits = {\n${lines.join('')}} as const;\n`,
  );
}

void generateClient().then(generateLimits);

import ts from 'typescript';
import type { ResponseSchemas } from '../src/http/openapi-document';

interface Conversion extends ResponseSchemas {
  checker: ts.TypeChecker;
}

const COMPILER_OPTIONS: ts.CompilerOptions = {
  strict: true,
  module: ts.ModuleKind.Preserve,
  lib: ['lib.es2023.d.ts'],
  types: [],
};

function convertObjectType(conversion: Conversion, type: ts.Type): object {
  const properties = type.getProperties();
  const schemaEntries = properties.map((property): [string, object] => [
    property.name,
    convertType(conversion, conversion.checker.getTypeOfSymbol(property)),
  ]);
  return {
    type: 'object',
    properties: Object.fromEntries(schemaEntries),
    required: properties.filter(({ flags }) => !(flags & ts.SymbolFlags.Optional)).map(({ name }) => name),
    additionalProperties: false,
  };
}

/** Leaves out `undefined`, which JSON expresses by an absent property. */
function convertUnionType(conversion: Conversion, type: ts.UnionType): object {
  const members = type.types.filter((member) => !(member.flags & ts.TypeFlags.Undefined));
  if (members.every((member) => member.isStringLiteral()))
    return { type: 'string', enum: members.map(({ value }) => value) };

  const [firstSchema = {}, ...otherSchemas] = members.map((member) => convertType(conversion, member));
  return otherSchemas.length === 0 ? firstSchema : { anyOf: [firstSchema, ...otherSchemas] };
}

function convertType(conversion: Conversion, type: ts.Type): object {
  const { checker, schemaByTypeName } = conversion;
  const typeName = checker.typeToString(type);
  if (['string', 'number', 'boolean', 'null'].includes(typeName)) return { type: typeName };
  if (type.flags & ts.TypeFlags.BooleanLiteral) return { const: typeName === 'true' };
  if (type.isLiteral()) return { const: type.value };
  if (type.isUnion()) return convertUnionType(conversion, type);

  const itemType = type.getNumberIndexType();
  if (itemType) return { type: 'array', items: convertType(conversion, itemType) };
  if (type.isClassOrInterface()) {
    schemaByTypeName[typeName] ??= convertObjectType(conversion, type);
    return { $ref: `#/components/schemas/${typeName}` };
  }
  if (type.flags & ts.TypeFlags.StructuredType) return convertObjectType(conversion, type);
  throw new Error(`type ${typeName} has no JSON Schema`);
}

/** Converts the `outputType` of each operation in the tables `exportNames` of the module at `modulePath`. */
export function convertOutputTypes(modulePath: string, exportNames: string[]): ResponseSchemas {
  const program = ts.createProgram([modulePath], COMPILER_OPTIONS);
  const checker = program.getTypeChecker();
  const sourceFile = program.getSourceFile(modulePath);
  const moduleSymbol = sourceFile && checker.getSymbolAtLocation(sourceFile);
  if (!moduleSymbol) throw new Error(`${modulePath} is not a module`);

  const operations = checker
    .getExportsOfModule(moduleSymbol)
    .filter(({ name }) => exportNames.includes(name))
    .flatMap((table) => checker.getTypeOfSymbol(table).getProperties());

  const schemas: ResponseSchemas = { schemaByOperationName: {}, schemaByTypeName: {} };
  for (const operation of operations) {
    const output = checker.getTypeOfSymbol(operation).getProperty('outputType');
    if (!output) throw new Error(`operation ${operation.name} has no outputType`);

    const outputType = checker.getTypeOfSymbol(output).getNonNullableType();
    const isDownload = outputType === checker.getNeverType();
    if (!isDownload) schemas.schemaByOperationName[operation.name] = convertType({ ...schemas, checker }, outputType);
  }
  return schemas;
}

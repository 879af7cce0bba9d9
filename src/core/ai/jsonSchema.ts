type JsonSchema = Record<string, unknown>;

/**
 * Describes a closed object whose properties are all required. With no bounds and no tuples,
 * this is the subset of JSON Schema that all three providers accept.
 */
export function describeObject(properties: Record<string, JsonSchema>): JsonSchema {
  return { type: 'object', properties, required: Object.keys(properties), additionalProperties: false };
}

export function describeArray(items: JsonSchema): JsonSchema {
  return { type: 'array', items };
}

export function describeEnum(values: readonly string[]): JsonSchema {
  return { type: 'string', enum: values };
}

export function describeNullable(schema: JsonSchema): JsonSchema {
  return { anyOf: [schema, { type: 'null' }] };
}
